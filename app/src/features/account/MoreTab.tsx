import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { MembershipContext, useAccount } from '../../session';
import { Avatar, joinDetails, ListRow, RowGroup, Screen, ScrollBody, Section } from '../../ui';
import { LanguageChoice } from '../auth';
import { InvitationsNotice, LeaveWorkspaceRow } from '../team';
import { MenuItems } from './MenuItems';
import { SwitchSection } from './SwitchSection';
import { useSignOut } from './useSignOut';

export default function MoreTab() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { name, email, photoPath, isRestricted } = useAccount();
  const signOut = useSignOut();
  const membership = useContext(MembershipContext);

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
        <MenuItems />
        <Section title={t('account.accountGroup')}>
          <RowGroup>
            <ListRow icon={Languages} title={t('common.language')}>
              <LanguageChoice />
            </ListRow>
            {!isRestricted && (
              <ListRow
                icon={ScanLine}
                title={t('joining.title')}
                onPress={() => navigation.navigate('Join')}
              />
            )}
            {!isRestricted && (
              <ListRow
                icon={Plus}
                title={t('workspaces.createTitle')}
                onPress={() => navigation.navigate('CreateWorkspace')}
              />
            )}
          </RowGroup>
        </Section>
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
