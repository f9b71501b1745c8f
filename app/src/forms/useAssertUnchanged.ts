import { useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import {
  buildQueryKey,
  RecordChangedError,
  useApiClient,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '../api';

/**
 * Returns the check to await before a write that sends back every field of a record, which may be a cached one.
 * It reads the record again. If `selectFields` of it differs from `shownFields`, it updates the cache and throws.
 */
export function useAssertUnchanged<Name extends RouteName, Fields>(
  name: Name,
  input: RouteInput<Name>,
  selectFields: (record: RouteOutput<Name>) => Fields,
): (shownFields: Fields) => Promise<void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return async (shownFields) => {
    const record = await client.callRoute(name, input);
    if (isEqual(selectFields(record), shownFields)) return;
    queryClient.setQueryData(buildQueryKey(name, input), record);
    throw new RecordChangedError({ key: 'errors.changedElsewhere' });
  };
}
