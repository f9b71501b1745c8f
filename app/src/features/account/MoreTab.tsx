import { CommonActions } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions } from '../../navigation';
import { MembershipContext, useAccount } from '../../session';
import { Avatar, ListRow, RowGroup, Screen, ScrollBody, Section } from '../../ui';
import { useSignOut } from './useSignOut';

export default function MoreTab() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const account = useAccount();
  const signOut = useSignOut();
  const membership = useContext(MembershipContext);
  const menuItems = useExtensions(membership ? 'staffMenuItems' : 'studentMenuItems');
  const menuParams = membership ? { workspaceId: membership.workspaceId } : undefined;
  const otherMemberships = account.memberships.filter(
    ({ workspaceId }) => workspaceId !== membership?.workspaceId,
  );

  return (
    <Screen width="narrow" title={t('account.more')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={account.name} />}
            title={account.name}
            subtitle={account.email ?? undefined}
          />
        </RowGroup>
        <RowGroup>
          {menuItems.map(({ screen, icon, labelKey }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(labelKey)}
              onPress={() => navigation.dispatch(CommonActions.navigate(screen, menuParams))}
            />
          ))}
        </RowGroup>
        <Section title={t('account.switchTo')}>
          <RowGroup>
            {otherMemberships.map(({ workspaceId, workspaceName, role }) => (
              <ListRow
                key={workspaceId}
                icon={Building}
                title={workspaceName}
                subtitle={t(`account.roles.${role}`)}
                onPress={() => navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] })}
              />
            ))}
            {membership && account.students.length > 0 && (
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
        <RowGroup>
          <ListRow
            icon={LogOut}
            color="danger"
            title={t('account.signOut')}
            trailing={null}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
