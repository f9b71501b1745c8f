import { hashKey, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useApiClient } from './ApiClientContext';
import type { RouteInput, RouteName } from './routes';
import { buildQueryKey } from './useApiQuery';
import { useIsOnline } from './useIsOnline';

/**
 * Saves a response in the persisted cache, for a screen that may first be opened offline. It fetches on
 * mount, on reconnection and when `revision` changes, but not on every refresh as an observed query does.
 */
export function usePrefetch<Name extends RouteName>(name: Name, input: RouteInput<Name>, revision = '') {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = buildQueryKey(name, input);
  const requestId = isOnline ? hashKey([...queryKey, revision]) : null;

  // `refreshQueries` would cancel a `prefetchQuery` and not restart it.
  const saveResponse = useEffectEvent(async () => {
    queryClient.setQueryData(queryKey, await client.callRoute(name, input));
  });

  useEffect(() => {
    // The screen that needs the data fetches it again, and reports a failure then.
    if (requestId) saveResponse().catch(noop);
  }, [requestId]);
}
