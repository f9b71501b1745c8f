import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslate } from '../../i18n';
import { useDraft } from '../../offline';
import { Notice } from '../../ui';
import { usePushPermission } from './queries';

/** Offers to turn pushes on, or says that they are blocked. With `isDismissible`, the latter can be closed for good. */
export function PushPermissionNotice({ isDismissible = false }: { isDismissible?: boolean }) {
  const t = useTranslate();
  const { permission, requestPermission } = usePushPermission();
  const { isLoaded, draft, updateDraft } = useDraft('pushDeniedNotice', { isDismissed: false });

  if (permission === 'undetermined') {
    const action = { label: t('notifications.turnOn'), onPress: requestPermission };
    return <Notice icon={BellRing} text={t('notifications.promptMessage')} action={action} />;
  }
  if (permission !== 'denied' || !isLoaded || (isDismissible && draft.isDismissed)) return null;
  const closeAction = {
    label: t('notifications.dismiss'),
    onPress: () => updateDraft({ isDismissed: true }),
  };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      text={t('notifications.deniedMessage')}
      action={isDismissible ? closeAction : undefined}
    />
  );
}
