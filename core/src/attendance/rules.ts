import { sumBy } from 'es-toolkit';

const MIN_EXPECTED_PERCENTAGE = 75;
const MIN_LIVE_SECONDS = 300;

export interface AttendanceTotals {
  presentCount: number;
  absentCount: number;
}

/** `marks` holds true for present, false for absent, and null for a class that does not count. */
export function countAttendance(marks: (boolean | null)[]): AttendanceTotals {
  return {
    presentCount: marks.filter((mark) => mark === true).length,
    absentCount: marks.filter((mark) => mark === false).length,
  };
}

export function sumAttendance(totalsList: AttendanceTotals[]): AttendanceTotals {
  return {
    presentCount: sumBy(totalsList, (totals) => totals.presentCount),
    absentCount: sumBy(totalsList, (totals) => totals.absentCount),
  };
}

/** Returns a whole percentage, or null without classes. Rounding never hides an absence or a presence. */
export function getAttendancePercentage({ presentCount, absentCount }: AttendanceTotals): number | null {
  if (absentCount === 0) return presentCount === 0 ? null : 100;
  if (presentCount === 0) return 0;
  return Math.min(99, Math.max(1, Math.round((100 * presentCount) / (presentCount + absentCount))));
}

export function isAttendanceLow(totals: AttendanceTotals): boolean {
  return (getAttendancePercentage(totals) ?? 100) < MIN_EXPECTED_PERCENTAGE;
}

export function formatAttendancePercentage(totals: AttendanceTotals): string {
  const percentage = getAttendancePercentage(totals);
  return percentage === null ? '–' : `${percentage}%`;
}

/** The parameters of the messages `attendance.presentOf` and `attendance.classesAttended`. */
export function buildTotalsParams({ presentCount, absentCount }: AttendanceTotals) {
  return { present: presentCount, count: presentCount + absentCount };
}

/** A student attended a live class after five minutes, or after a quarter of it if that is less. */
export function hasAttendedLiveClass(attendedSeconds: number, roomSeconds: number): boolean {
  return attendedSeconds >= Math.min(MIN_LIVE_SECONDS, Math.floor(roomSeconds / 4));
}
