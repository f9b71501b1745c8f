import { CommonActions } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions } from '../../navigation';
import { MembershipContext, useAccount } from '../../session';
import { Avatar, joinDetails, ListRow, RowGroup, Screen, ScrollBody } from '../../ui';
import { LanguageChoice } from '../auth';
import { InvitationsNotice, LeaveWorkspaceRow } from '../team';
import { SwitchSection } from './SwitchSection';
import { useSignOut } from './useSignOut';

export default function MoreTab() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { name, email, photoPath, isRestricted } = useAccount();
  const signOut = useSignOut();
  const membership = useContext(MembershipContext);
  const menuItems = useExtensions(membership ? 'staffMenuItems' : 'studentMenuItems');
  const menuParams = membership ? { workspaceId: membership.workspaceId } : undefined;

  return (
    <Screen
      width="narrow"
      title={t('account.more')}
      subtitle={
        membership ? joinDetails(membership.workspaceName, t(`account.roles.${membership.role}`)) : undefined
      }
    >
      <ScrollBody>
        <InvitationsNotice />
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} photoPath={photoPath} />}
            title={name}
            subtitle={isRestricted ? t('account.restricted') : joinDetails(t('account.profile'), email)}
            onPress={isRestricted ? undefined : () => navigation.navigate('Profile')}
          />
        </RowGroup>
        <SwitchSection />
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
        <RowGroup>
          <ListRow icon={Languages} title={t('common.language')}>
            <LanguageChoice />
          </ListRow>
        </RowGroup>
        {!isRestricted && (
          <RowGroup>
            <ListRow icon={ScanLine} title={t('joining.title')} onPress={() => navigation.navigate('Join')} />
            <ListRow
              icon={Plus}
              title={t('workspaces.createTitle')}
              onPress={() => navigation.navigate('CreateWorkspace')}
            />
          </RowGroup>
        )}
        <RowGroup>
          {membership && membership.role !== 'owner' && <LeaveWorkspaceRow />}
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
