import { queryOptions } from '@tanstack/react-query';
import { buildQueryKey, type ApiClient } from '../../api';

/** Each lookup of a wrong code counts toward the lockout, so a refused preview is never refetched by itself. */
export function buildPreviewQuery(client: ApiClient, code: string) {
  return queryOptions({
    queryKey: buildQueryKey('joining.preview', { code }),
    queryFn: () => client.callRoute('joining.preview', { code }),
    enabled: (query) => query.state.errorUpdateCount === 0,
    gcTime: 5_000,
    meta: { isPersisted: false },
  });
}
