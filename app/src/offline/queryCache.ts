import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@tuition/core/common';
import { orderBy } from 'es-toolkit';
import { hasErrorCode } from '../api/errors';
import type { AccountStorage } from './accountStorage';
import { deleteReferencedDownloads } from './downloads';

/** Increment when a response's shape changes incompatibly. The old cache is then dropped and refetched. */
export const CACHE_VERSION = '1';
export const CACHE_LIFETIME_MS = 60 * DAY_MS;
/** The whole cache is parsed at start, which a low-cost phone must do quickly. */
export const MAX_CACHE_CHARACTERS = 2_000_000;

export function createQueryClient(accountStorage: AccountStorage): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      // Content that the server now refuses must not stay readable from the cache.
      onError(error, query) {
        const { data } = query.state;
        if (data === undefined || !hasErrorCode(error, 'FORBIDDEN', 'NOT_FOUND', 'PLAN_LIMIT')) return;
        query.setState({ data: undefined });
        void deleteReferencedDownloads(accountStorage, queryClient, data);
      },
    }),
    // The API client does the retrying.
    defaultOptions: { queries: { retry: false, gcTime: Infinity, staleTime: 2_000 } },
  });
  return queryClient;
}

/** The default rule would drop a query whose last refetch failed, which is when its data is needed most. */
export function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    meta?.isPersisted !== false &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS
  );
}

/** Serialises the account, without which the app cannot start, and the newest queries that fit beside it. */
export function serializeCache({ clientState, ...envelope }: PersistedClient): string {
  const completeJson = JSON.stringify({ ...envelope, clientState });
  if (completeJson.length <= MAX_CACHE_CHARACTERS) return completeJson;
  const rankedQueries = orderBy(
    clientState.queries,
    [({ queryKey, state }) => (queryKey[0] === 'account' ? Infinity : state.dataUpdatedAt)],
    ['desc'],
  );
  const queries: typeof rankedQueries = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of rankedQueries) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...envelope, clientState: { ...clientState, queries } });
}
