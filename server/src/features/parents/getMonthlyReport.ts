import { getAttendancePercentage, sumAttendance } from '@tuition/core/attendance';
import { getDateInZone } from '@tuition/core/common';
import { getAveragePercent } from '@tuition/core/marks';
import { getMonthRange } from '@tuition/core/timetable';
import { sortBy } from 'es-toolkit';
import type { WorkspaceScope } from '../../scope';
import { getStudentAttendance } from '../attendance';
import { listStudentMarks } from '../marks';

export type MonthlyReport = Awaited<ReturnType<typeof getMonthlyReport>>;

/** What the parents' page, the report card and the WhatsApp message say about one month. */
export async function getMonthlyReport(scope: WorkspaceScope, studentId: string, month: string) {
  const [attendance, marks] = await Promise.all([
    getStudentAttendance(scope, studentId, getMonthRange(month)),
    listStudentMarks(scope, studentId, { month }),
  ]);
  const batches = attendance.filter(({ classes }) => classes.length > 0);
  const absences = batches.flatMap(({ batchTitle, classes }) =>
    classes.filter(({ isPresent }) => !isPresent).map((missedClass) => ({ ...missedClass, batchTitle })),
  );
  return {
    month,
    batches,
    absences: sortBy(absences, ['startsAt']),
    attendancePercent: getAttendancePercentage(sumAttendance(batches)),
    /** Newest first. */
    marks: marks.map((mark) => ({
      ...mark,
      date: getDateInZone(mark.publishedAt, scope.workspace.timeZone),
    })),
    marksPercent: getAveragePercent(marks),
  };
}
