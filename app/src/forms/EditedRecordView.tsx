import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';
import { QueryView } from '../ui';

/** True while the first request since the screen opened is under way, so that any data shown is cached. */
export function isRefreshingCache(query: UseQueryResult): boolean {
  return query.isFetching && !query.isFetchedAfterMount;
}

/** `isRefreshingCache` of the record being edited. */
export const RecordRefreshContext = createContext(false);

/** The `QueryView` of a form that sends back every field of the query's record. */
export function EditedRecordView<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}) {
  return (
    <RecordRefreshContext value={isRefreshingCache(query)}>
      <QueryView query={query}>{children}</QueryView>
    </RecordRefreshContext>
  );
}
