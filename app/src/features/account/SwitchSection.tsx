import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { MembershipContext, useAccount } from '../../session';
import { ListRow, RowGroup, Section, WorkspaceAvatar } from '../../ui';

/** The user's other workspaces and classes, and the ways to add one. */
export function SwitchSection() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { memberships, students } = useAccount();
  const currentMembership = useContext(MembershipContext);
  const otherMemberships = memberships.filter(
    ({ workspaceId }) => workspaceId !== currentMembership?.workspaceId,
  );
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
      </RowGroup>
      <RowGroup>
        {currentMembership && students.length > 0 && (
          <ListRow
            icon={GraduationCap}
            title={t('account.myClasses')}
            onPress={() => navigation.reset({ routes: [{ name: 'StudentTabs' }] })}
          />
        )}
        <ListRow icon={ScanLine} title={t('joining.title')} onPress={() => navigation.navigate('Join')} />
        <ListRow
          icon={Plus}
          title={t('workspaces.createTitle')}
          onPress={() => navigation.navigate('CreateWorkspace')}
        />
      </RowGroup>
    </Section>
  );
}
