import type { Slot } from '@tuition/core/batches';
import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInZone } from '@tuition/core/common';
import type { ClassParams } from '@tuition/core/timetable';
import type { Classroom } from './classroom';
import type { RunningServer } from './users';

/** Returns the date in India that is `dayOffset` days after the server's today. */
export function getServerDate(server: RunningServer, dayOffset = 0): string {
  return addDaysToDate(getDateInZone(server.runtime.services.clock.now(), DEFAULT_TIME_ZONE), dayOffset);
}

export function buildDailySchedule(start: string, end: string): Slot[] {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, start, end }));
}

/** Adds an extra class at 05:00, which no builder's weekly schedule uses. */
export async function addExtraClass(
  { owner, params }: Pick<Classroom, 'owner' | 'params'>,
  date: string,
): Promise<ClassParams> {
  const { classKey } = await owner.api.timetable.addClass({ ...params, date, start: '05:00', end: '06:00' });
  return { ...params, classKey };
}
