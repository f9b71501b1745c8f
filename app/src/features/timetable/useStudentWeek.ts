import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import type { StudentParams } from '@tuition/core/common';
import { buildClassId } from '@tuition/core/timetable';
import { sortBy, uniqBy } from 'es-toolkit';
import { buildQueryKey, useApiClient, type RouteOutput } from '../../api';
import type { QueryState } from '../../ui';

type StudentWeek = RouteOutput<'timetable.getWeekForStudent'>;

function mergeWeeks(weeks: StudentWeek[]): StudentWeek {
  const classes = weeks.flatMap((week) => week.classes);
  const holidays = weeks.flatMap((week) => week.holidays);
  return {
    classes: sortBy(uniqBy(classes, buildClassId), ['startsAt']),
    holidays: uniqBy(holidays, (holiday) => holiday.id),
  };
}

/** One week of a person who may study in several workspaces. It has data once every workspace has. */
export function useStudentWeek(students: StudentParams[], weekStart: string): QueryState<StudentWeek> {
  const client = useApiClient();
  const results = useQueries({
    subscribed: useIsFocused(),
    queries: students.map((params) => {
      const input = { ...params, date: weekStart };
      return {
        queryKey: buildQueryKey('timetable.getWeekForStudent', input),
        queryFn: () => client.callRoute('timetable.getWeekForStudent', input),
      };
    }),
  });
  return (
    results.find(({ data }) => data === undefined) ?? {
      data: mergeWeeks(results.flatMap(({ data }) => data ?? [])),
      error: null,
      fetchStatus: 'idle',
      refetch: () => Promise.all(results.map((result) => result.refetch())),
    }
  );
}
