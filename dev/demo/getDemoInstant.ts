import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInZone, getInstantInZone } from '@tuition/core/common';

/** Returns `time` (HH:mm) in the demo's time zone, `dayOffset` days after the date of `now`. */
export function getDemoInstant(now: Date, dayOffset: number, time: string): Date {
  const date = addDaysToDate(getDateInZone(now, DEFAULT_TIME_ZONE), dayOffset);
  return getInstantInZone(date, time, DEFAULT_TIME_ZONE);
}
