import { useCallback, useEffect } from 'react';
import { useAdapters, type DeviceAdapters } from '../ports/DeviceAdapters';
import { sendRevocations } from './sessionRevocations';
import { getDownloadsDirectory, QUERY_CACHE_KEY_PREFIX } from './storageKeys';
import { useRepeatWhileOnline } from './useRepeatWhileOnline';

async function deleteOtherCaches(
  { storage, fileStorage }: DeviceAdapters,
  currentUserId?: string,
): Promise<void> {
  for (const cacheKey of await storage.listKeys(QUERY_CACHE_KEY_PREFIX)) {
    const userId = cacheKey.slice(QUERY_CACHE_KEY_PREFIX.length);
    if (userId === currentUserId) continue;
    // The key goes last, so that an interrupted deletion is finished at the next start.
    await fileStorage.deleteFiles(getDownloadsDirectory(userId));
    await storage.removeItem(cacheKey);
  }
}

/** Revokes the sessions, and deletes the cache and downloads, of the accounts that are no longer signed in. */
export function SignedOutAccountCleanup({ currentUserId }: { currentUserId?: string }) {
  const adapters = useAdapters();
  useEffect(() => void deleteOtherCaches(adapters, currentUserId), [adapters, currentUserId]);
  useRepeatWhileOnline(useCallback(() => sendRevocations(adapters), [adapters]));
  return null;
}
