import { getAttendancePercentage } from '../attendance';

export const ANALYTICS_PERIOD_DAYS = 30;
export const CONCERN_THRESHOLDS = { attendancePercent: 75, missedCount: 2, averagePercent: 40 };
/** One absence in a first week says nothing about a student. */
const MIN_CLASS_COUNT = 4;

export interface StudentFigures {
  presentCount: number;
  absentCount: number;
  missedCount: number;
  averagePercent: number | null;
}

/** Each figure is null unless it is a concern. */
export interface Concerns {
  attendancePercent: number | null;
  missedCount: number | null;
  averagePercent: number | null;
}

function keepIfBelow(percent: number | null, threshold: number): number | null {
  return percent !== null && percent < threshold ? Math.floor(percent) : null;
}

export function findConcerns(figures: StudentFigures): Concerns {
  const hasEnoughClasses = figures.presentCount + figures.absentCount >= MIN_CLASS_COUNT;
  const attendancePercent = hasEnoughClasses ? getAttendancePercentage(figures) : null;
  return {
    attendancePercent: keepIfBelow(attendancePercent, CONCERN_THRESHOLDS.attendancePercent),
    missedCount: figures.missedCount >= CONCERN_THRESHOLDS.missedCount ? figures.missedCount : null,
    averagePercent: keepIfBelow(figures.averagePercent, CONCERN_THRESHOLDS.averagePercent),
  };
}

export function countConcerns({ attendancePercent, missedCount, averagePercent }: Concerns): number {
  return [attendancePercent, missedCount, averagePercent].filter((figure) => figure !== null).length;
}
