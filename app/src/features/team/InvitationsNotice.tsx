import Mail from 'lucide-react-native/icons/mail';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Notice } from '../../ui';

/** Leads to the user's open invitations. It renders nothing when there are none. */
export function InvitationsNotice() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useAccount().invitations.length;
  if (count === 0) return null;
  return (
    <Notice
      icon={Mail}
      text={t('team.invitationCount', { count })}
      action={{ label: t('team.seeInvitation'), onPress: () => navigation.navigate('Invitations') }}
    />
  );
}
