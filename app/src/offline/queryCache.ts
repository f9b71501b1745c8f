import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@tuition/core/common';
import { hasErrorCode } from '../api';
import type { KeyValueStore } from '../ports/KeyValueStore';

/** Increment when a response's shape changes incompatibly. The old cache is then dropped and refetched. */
const CACHE_VERSION = '1';
const CACHE_LIFETIME_MS = 60 * DAY_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // Content that the server now refuses must not stay readable from the cache.
        if (hasErrorCode(error, 'FORBIDDEN', 'NOT_FOUND', 'PLAN_LIMIT')) query.setState({ data: undefined });
      },
    }),
    // The API client does the retrying.
    defaultOptions: { queries: { retry: false, gcTime: Infinity, staleTime: 2_000 } },
  });
}

export function getQueryCacheKey(userId: string): string {
  return `cache:${userId}`;
}

export function createPersistOptions(
  storage: KeyValueStore,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: getQueryCacheKey(userId), throttleTime: 500 }),
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, which is when its data is needed most.
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.isPersisted !== false &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS,
    },
  };
}
