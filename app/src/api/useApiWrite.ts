import { useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useCallback, useRef } from 'react';
import { useApiClient } from './ApiClientContext';
import { isTransientError } from './errors';
import { refreshQueries } from './refreshQueries';
import type { RouteInput, RouteName, RouteOutput } from './routes';

/** Returns a function that calls a write endpoint, which needs a connection, and then refreshes the screen. */
export function useApiWrite<Name extends RouteName>(
  name: Name,
): (input: RouteInput<Name>) => Promise<RouteOutput<Name>> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  // The key of a call that may have committed. Pressing the button again reuses it, so nothing is saved twice.
  const unresolvedKey = useRef<string | null>(null);

  return useCallback(
    async (input) => {
      const idempotencyKey = unresolvedKey.current ?? nanoid();
      unresolvedKey.current = null;
      try {
        return await client.callRoute(name, input, idempotencyKey);
      } catch (error) {
        if (isTransientError(error)) unresolvedKey.current = idempotencyKey;
        throw error;
      } finally {
        void refreshQueries(queryClient);
      }
    },
    [client, name, queryClient],
  );
}
