import type { Roster } from '@tuition/core/attendance';
import { buildClassId, type ClassParams } from '@tuition/core/timetable';
import { isTransientError, useApiQuery } from '../../api';
import type { QueryState } from '../../ui';

/** Reads a class's roster. Until that answers, or offline, it uses the copy that Tutor Home saved. */
export function useRosterQuery(params: ClassParams): QueryState<Roster> {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useApiQuery('attendance.getRoster', params);
  const prefetch = useApiQuery(
    'attendance.listTodaysRosters',
    { workspaceId: params.workspaceId },
    { isEnabled: false },
  );
  const prefetchedRoster = prefetch.data?.find((roster) => buildClassId(roster) === buildClassId(params));
  const isRefused = error !== null && !isTransientError(error);
  const usesPrefetch = prefetchedRoster && !isRefused && prefetch.dataUpdatedAt > dataUpdatedAt;
  return { data: usesPrefetch ? prefetchedRoster : data, error, fetchStatus, refetch };
}
