import type { TeamMember } from '@tuition/core/team';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { EmptyState, QueryView, RowGroup, Screen, ScrollBody, Text, useFeedback } from '../../ui';
import { MemberRow } from './MemberRow';

function CandidateList({ candidates }: { candidates: TeamMember[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, workspaceName } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const transferOwnership = useApiWrite('team.transferOwnership');

  async function confirmTransfer({ userId, name }: TeamMember) {
    const request = {
      title: t('team.transferTitle', { name }),
      message: t('team.transferMessage'),
      confirmLabel: t('team.transfer'),
    };
    if (!(await confirmAction(request))) return;
    await transferOwnership({ workspaceId, userId });
    showToast(t('team.activity.transferred', { member: name }));
    navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] });
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('team.transferEmptyTitle')}
        message={t('team.transferEmptyMessage')}
        action={{ label: t('team.openTeam'), onPress: () => navigation.navigate('Team', { workspaceId }) }}
      />
    );
  }
  return (
    <ScrollBody gap="lg">
      <Text color="muted">{t('team.transferIntro', { workspace: workspaceName })}</Text>
      <RowGroup>
        {candidates.map((member) => (
          <MemberRow key={member.userId} member={member} onPress={() => confirmTransfer(member)} />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

export default function TransferOwnershipScreen({
  params: { workspaceId },
}: ScreenProps<'TransferOwnership'>) {
  const t = useTranslate();
  const query = useApiQuery('team.get', { workspaceId });
  return (
    <Screen width="narrow" title={t('team.transferScreenTitle')}>
      <QueryView query={query}>
        {({ members }) => <CandidateList candidates={members.filter(({ role }) => role !== 'owner')} />}
      </QueryView>
    </Screen>
  );
}
