import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { MINUTE_MS } from '@tuition/core/common';
import { useEffect, useState, type ReactNode } from 'react';
import { trimPages } from '../api/trimPages';
import { useAccountStorage, type AccountStorage } from './accountStorage';
import { trimDownloads } from './downloads';
import {
  CACHE_LIFETIME_MS,
  CACHE_VERSION,
  createQueryClient,
  serializeCache,
  shouldPersistQuery,
} from './queryCache';
import { getQueryCacheKey } from './storageKeys';
import { deleteOrphanedFiles } from './unsentFiles';

const WRITE_THROTTLE_MS = 500;
const FILE_CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

function createPersistence({ storage, userId }: AccountStorage) {
  let isWritable = true;
  const persister = createAsyncStoragePersister({
    key: getQueryCacheKey(userId),
    throttleTime: WRITE_THROTTLE_MS,
    serialize: serializeCache,
    storage: {
      ...storage,
      // A throttled write must not bring the cache back after sign-out has deleted it.
      setItem: (key, value) => (isWritable ? storage.setItem(key, value) : undefined),
    },
  });
  return {
    options: {
      persister,
      buster: CACHE_VERSION,
      maxAge: CACHE_LIFETIME_MS,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: trimPages },
    },
    setIsWritable(value: boolean): void {
      isWritable = value;
    },
  };
}

/** Provides the signed-in account's persisted query cache, and keeps its files on the device bounded. */
export function QueryCacheProvider({ children }: { children: ReactNode }) {
  const accountStorage = useAccountStorage();
  const [queryClient] = useState(() => createQueryClient(accountStorage));
  const [persistence] = useState(() => createPersistence(accountStorage));

  useEffect(() => {
    persistence.setIsWritable(true);
    return () => persistence.setIsWritable(false);
  }, [persistence]);

  useEffect(() => {
    function cleanUpFiles(): void {
      void trimDownloads(accountStorage, queryClient);
      void deleteOrphanedFiles(accountStorage);
    }
    cleanUpFiles();
    const timer = setInterval(cleanUpFiles, FILE_CLEANUP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [accountStorage, queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
      {children}
    </PersistQueryClientProvider>
  );
}
