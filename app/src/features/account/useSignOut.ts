import { useTranslate } from '../../i18n';
import { useLeaveDevice, useOutbox } from '../../offline';
import { useAccount } from '../../session';
import { useConfirm } from '../../ui';

/** Returns a function that signs out and removes the account's cache from the device. Unsent work is kept. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const { isRestricted } = useAccount();
  const leaveDevice = useLeaveDevice();
  const outbox = useOutbox();
  const confirmAction = useConfirm();

  return async () => {
    const count = (await outbox.loadItems()).length;
    const warning = {
      title: t('account.unsentTitle'),
      message: t('account.unsentMessage', { count }),
      confirmLabel: t('account.signOut'),
    };
    if (count > 0 && !(await confirmAction(warning))) return;
    const linkWarning = {
      title: t('account.linkSignOutTitle'),
      message: t('account.linkSignOutMessage'),
      confirmLabel: t('account.signOut'),
    };
    if (isRestricted && !(await confirmAction(linkWarning))) return;
    await leaveDevice();
  };
}
