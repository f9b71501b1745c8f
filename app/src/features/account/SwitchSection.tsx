import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { MembershipContext, useAccount } from '../../session';
import { ListRow, RowGroup, Section, WorkspaceAvatar } from '../../ui';

/** The user's other workspaces and classes. It renders nothing when there are none. */
export function SwitchSection() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { memberships, students } = useAccount();
  const currentMembership = useContext(MembershipContext);
  const otherMemberships = memberships.filter(
    ({ workspaceId }) => workspaceId !== currentMembership?.workspaceId,
  );
  const canSwitchToStudy = currentMembership !== null && students.length > 0;
  if (otherMemberships.length === 0 && !canSwitchToStudy) return null;
  return (
    <Section title={t('account.switchTo')}>
      <RowGroup>
        {otherMemberships.map(({ workspaceId, workspaceName, logoPath, role }) => (
          <ListRow
            key={workspaceId}
            leading={<WorkspaceAvatar name={workspaceName} logoPath={logoPath} />}
            title={workspaceName}
            subtitle={t(`account.roles.${role}`)}
            onPress={() => navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] })}
          />
        ))}
        {canSwitchToStudy && (
          <ListRow
            icon={GraduationCap}
            title={t('account.myClasses')}
            onPress={() => navigation.reset({ routes: [{ name: 'StudentTabs' }] })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
