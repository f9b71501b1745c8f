import type { Team } from '@tuition/core/team';
import { hasPlanFeature, PLAN_LIMITS } from '@tuition/core/workspaces';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { EmptyState, Notice, Panel, QueryView, RowGroup, Screen, ScrollBody, Section, Text } from '../../ui';
import { UsageBar } from '../plans';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

function TeamDetails({ team: { members, invitations } }: { team: Team }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, plan } = useWorkspace();
  const hasTeamTools = hasPlanFeature(plan, 'team');
  const seePlans = {
    label: t('common.seePlans'),
    onPress: () => navigation.navigate('Plan', { workspaceId }),
  };
  const staffCount = members.filter(({ role }) => role !== 'owner').length;
  const usedCount = staffCount + invitations.filter(({ isExpired }) => !isExpired).length;

  if (staffCount + invitations.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('team.emptyTitle')}
        message={t(hasTeamTools ? 'team.emptyMessage' : 'team.lockedMessage')}
        action={hasTeamTools ? undefined : seePlans}
      />
    );
  }
  return (
    <ScrollBody>
      {usedCount >= PLAN_LIMITS[plan].teamMembers && (
        <Notice text={t(hasTeamTools ? 'workspaces.limits.teamMembers' : 'team.lapsed')} action={seePlans} />
      )}
      <Section title={t('team.members')}>
        <RowGroup>
          {members.map((member) => (
            <MemberRow
              key={member.userId}
              member={member}
              onPress={
                member.role === 'owner'
                  ? undefined
                  : () => navigation.navigate('TeamMember', { workspaceId, userId: member.userId })
              }
            />
          ))}
        </RowGroup>
      </Section>
      {invitations.length > 0 && (
        <Section title={t('team.invitations')}>
          <RowGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </RowGroup>
        </Section>
      )}
      {hasTeamTools && (
        <Panel>
          <UsageBar limitName="teamMembers" usedAmount={usedCount} />
          <Text variant="caption">{t('team.usageHint')}</Text>
        </Panel>
      )}
    </ScrollBody>
  );
}

export default function TeamScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, plan, hasPermission } = useWorkspace();
  const query = useApiQuery('team.get', { workspaceId });
  const canInvite = hasPermission('workspace.manage') && hasPlanFeature(plan, 'team');
  return (
    <Screen
      width="narrow"
      title={t('team.title')}
      mainAction={
        canInvite && {
          label: t('team.invite'),
          icon: UserPlus,
          onPress: () => navigation.navigate('InviteMember', { workspaceId }),
        }
      }
    >
      <QueryView query={query}>{(team) => <TeamDetails team={team} />}</QueryView>
    </Screen>
  );
}
