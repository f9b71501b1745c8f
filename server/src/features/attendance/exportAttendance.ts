import { formatBatchTitle } from '@tuition/core/batches';
import { enrolmentCollection, getCollection } from '../../access';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { Person } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import { getStudentAttendance } from './getStudentAttendance';
import { attendanceCollection } from './store';

async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  for (const batch of await getCollection(scope, batchCollection).find({})) {
    const enrolments = await getCollection(scope, enrolmentCollection).find(
      { batchId: batch._id },
      { fields: ['studentId', 'studentName'] },
    );
    const namesById = new Map(enrolments.map(({ studentId, studentName }) => [studentId, studentName]));
    const joinNames = (studentIds: string[]) => studentIds.map((id) => namesById.get(id)).join('; ');
    const records = getCollection(scope, attendanceCollection).iterate(
      { batchId: batch._id },
      { sort: { date: 1, start: 1 } },
    );
    for await (const { date, start, presentIds, absentIds } of records) {
      yield [formatBatchTitle(batch), { date }, start, joinNames(absentIds), joinNames(presentIds)];
    }
  }
}

/** One row per class. A row per student and class would pass Excel's row limit in a large institute. */
export function buildAttendanceSheet(scope: WorkspaceScope): Sheet {
  const columnKeys = [
    'batches.batch',
    'timetable.date',
    'batches.starts',
    'attendance.absent',
    'attendance.present',
  ] as const;
  return {
    name: scope.translate('attendance.title'),
    columns: columnKeys.map((key) => scope.translate(key)),
    rows: generateRows(scope),
  };
}

export async function exportPersonAttendance(scope: WorkspaceScope, { studentIds }: Person) {
  const lists = await Promise.all(
    studentIds.map(async (studentId) => {
      const batches = await getStudentAttendance(scope, studentId);
      return batches.flatMap(({ batchTitle, classes }) =>
        classes.map(({ startsAt, isPresent }) => ({ studentId, batchTitle, startsAt, isPresent })),
      );
    }),
  );
  return { attendance: lists.flat() };
}
