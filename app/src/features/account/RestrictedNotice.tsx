import Lock from 'lucide-react-native/icons/lock';
import { useTranslate } from '../../i18n';
import { EmptyState } from '../../ui';

/** Replaces a screen that a personal link's session cannot use. */
export function RestrictedNotice() {
  const t = useTranslate();
  return <EmptyState icon={Lock} title={t('account.restricted')} message={t('account.restrictedMessage')} />;
}
