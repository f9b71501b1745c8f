import { useApiClient } from '../../api';
import { useTranslate } from '../../i18n';
import { useLeaveDevice } from '../../offline';
import { getDraftKeyPrefix, getOutboxKeyPrefix, getUnsentDirectory } from '../../offline/storageKeys';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useAccount } from '../../session';
import { useConfirm } from '../../ui';

export function useSignOutEverywhere(): () => Promise<void> {
  const t = useTranslate();
  const client = useApiClient();
  const confirmAction = useConfirm();
  const leaveDevice = useLeaveDevice();
  return async () => {
    const title = t('account.signOutEverywhere');
    if (
      !(await confirmAction({ title, message: t('account.signOutEverywhereMessage'), confirmLabel: title }))
    )
      return;
    await client.callRoute('auth.signOutEverywhere', undefined);
    await leaveDevice();
  };
}

/** Returns a function that deletes the account, and the drafts and unsent work that signing out would keep. */
export function useDeleteAccount(): () => Promise<void> {
  const t = useTranslate();
  const { id: userId, email } = useAccount();
  const { storage, fileStorage } = useAdapters();
  const client = useApiClient();
  const confirmAction = useConfirm();
  const leaveDevice = useLeaveDevice();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage', { email: email ?? '' }),
      confirmLabel: t('account.deleteConfirm'),
    });
    if (!isConfirmed) return;
    await client.callRoute('account.delete', undefined);
    await leaveDevice();
    for (const prefix of [getOutboxKeyPrefix(userId), getDraftKeyPrefix(userId)]) {
      for (const key of await storage.listKeys(prefix)) await storage.removeItem(key);
    }
    await fileStorage.deleteFiles(getUnsentDirectory(userId));
  };
}
