import { countAttendance, getAttendancePercentage } from '@tuition/core/attendance';
import { getMonthRange } from '@tuition/core/timetable';
import { enrolmentCollection, getCollection } from '../../access';
import type { Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { findBatchTitle, getBatchDefinitions } from '../batches';
import { formatClassStart } from '../timetable';
import { attendanceCollection } from './store';

/** Lists everyone who was on a saved roster in `month`, including students who have since left. */
export async function getRegister(scope: WorkspaceScope, batchId: string, month: string) {
  const { firstDate, lastDate } = getMonthRange(month);
  const [definitions, records, enrolments] = await Promise.all([
    getBatchDefinitions(scope),
    getCollection(scope, attendanceCollection).find(
      { batchId, date: { $gte: firstDate, $lte: lastDate } },
      { sort: { date: 1, start: 1 } },
    ),
    getCollection(scope, enrolmentCollection).find(
      { batchId },
      { fields: ['studentId', 'studentName'], sort: { studentSortName: 1 } },
    ),
  ]);
  const marksByClass = records.map(
    ({ presentIds, absentIds }) =>
      new Map([
        ...presentIds.map((id): [string, boolean] => [id, true]),
        ...absentIds.map((id): [string, boolean] => [id, false]),
      ]),
  );
  const students = enrolments.map(({ studentId, studentName }) => {
    const marks = marksByClass.map((marksByStudentId) => marksByStudentId.get(studentId) ?? null);
    return { id: studentId, name: studentName, marks, ...countAttendance(marks) };
  });
  return {
    batchTitle: findBatchTitle(definitions, batchId) ?? '',
    classes: records.map((record) => ({
      ...record,
      presentCount: record.presentIds.length,
      absentCount: record.absentIds.length,
    })),
    students: students.filter(({ presentCount, absentCount }) => presentCount + absentCount > 0),
  };
}

export async function buildRegisterSheet(
  scope: WorkspaceScope,
  batchId: string,
  month: string,
): Promise<Sheet> {
  const { translate } = scope;
  const { classes, students } = await getRegister(scope, batchId, month);
  const presentLetter = translate('attendance.presentLetter');
  const absentLetter = translate('attendance.absentLetter');
  function formatMark(mark: boolean | null): string | null {
    if (mark === null) return null;
    return mark ? presentLetter : absentLetter;
  }
  return {
    name: `${translate('attendance.title')} ${month}`,
    columns: [
      translate('attendance.student'),
      ...classes.map((heldClass) => formatClassStart(scope, heldClass)),
      translate('attendance.present'),
      translate('attendance.absent'),
      translate('attendance.percentage'),
    ],
    rows: students.map((student) => [
      student.name,
      ...student.marks.map(formatMark),
      student.presentCount,
      student.absentCount,
      getAttendancePercentage(student),
    ]),
  };
}
