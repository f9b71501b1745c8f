import type { QueryClient } from '@tanstack/react-query';
import type { ResourceName } from '@tuition/core/realtime';

/** Marks the queries of `resource`, or all queries, as stale, and refetches those on the focused screen. */
export async function refreshQueries(queryClient: QueryClient, resource?: ResourceName): Promise<void> {
  const filters = { queryKey: resource && [resource] };
  // Invalidation alone would reuse a first fetch that is in flight, whose response may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
