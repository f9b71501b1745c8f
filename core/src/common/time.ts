import { tzOffset } from '@date-fns/tz';

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';
const DEFAULT_UTC_OFFSET_MINUTES = 330;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getDateInZone(instant: Date, timeZone: string): string {
  return getDateAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function getDateAtOffset(instant: Date, utcOffsetMinutes: number): string {
  return new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which the wall clock in `timeZone` shows `date` and `timeOfDay` (`HH:mm`). */
export function getInstantInZone(date: string, timeOfDay: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  // The second lookup corrects an estimate that lies across a daylight-saving transition.
  const estimate = new Date(wallClockMs - getUtcOffsetMinutes(new Date(wallClockMs), timeZone) * MINUTE_MS);
  return new Date(wallClockMs - getUtcOffsetMinutes(estimate, timeZone) * MINUTE_MS);
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  // India has one fixed offset, and an Intl lookup would dominate the cost of listing classes.
  return timeZone === DEFAULT_TIME_ZONE ? DEFAULT_UTC_OFFSET_MINUTES : tzOffset(timeZone, instant);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

/** `month` is `YYYY-MM`. */
export function addMonthsToMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Formats a date as `DD/MM/YYYY`, which reads the same in every language. */
export function formatNumericDate(date: string): string {
  return date.split('-').reverse().join('/');
}

export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
