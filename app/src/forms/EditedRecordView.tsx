import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';
import { QueryView } from '../ui';

/** True while the record being edited is a cached one, and the first request for a newer copy is under way. */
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
    <RecordRefreshContext value={query.isFetching && !query.isFetchedAfterMount}>
      <QueryView query={query}>{children}</QueryView>
    </RecordRefreshContext>
  );
}
