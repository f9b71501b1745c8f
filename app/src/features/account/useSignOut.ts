import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode, isTransientError, useApiClient } from '../../api';
import { useTranslate } from '../../i18n';
import { getDownloadsDirectory, useOutbox } from '../../offline';
import { getQueryCacheKey } from '../../offline/queryCache';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useSession } from '../../session';
import { useConfirm } from '../../ui';

/** Returns a function that signs out and removes the account's cache from the device. Unsent work is kept. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const { storage, fileStorage, resetLocation } = useAdapters();
  const { userId, endSession } = useSession();
  const client = useApiClient();
  const queryClient = useQueryClient();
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

    try {
      await client.callRoute('auth.signOut', undefined);
    } catch (error) {
      // A shared phone must be able to change hands without a signal.
      if (!isTransientError(error) && !hasErrorCode(error, 'UNAUTHORIZED')) throw error;
    }
    await fileStorage.deleteFiles(getDownloadsDirectory(userId));
    queryClient.clear();
    await storage.removeItem(getQueryCacheKey(userId));
    await endSession();
    resetLocation();
  };
}
