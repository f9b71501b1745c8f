import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../api';

/** The token is a secret, so the query is kept out of the persisted cache. */
export function buildLinkPreviewQuery(client: ApiClient, token: string) {
  return queryOptions({
    queryKey: ['personalLink', token],
    queryFn: () => client.callRoute('students.previewLink', { token }),
    retry: false,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
