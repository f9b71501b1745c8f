import type { AttendanceTotals } from '@tuition/core/attendance';
import { countBy } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { attendanceCollection } from './store';

/** Totals each student's classes in a batch, from `firstDate` on. */
export async function listAttendanceTotals(
  scope: WorkspaceScope,
  batchId: string,
  firstDate: string,
): Promise<(AttendanceTotals & { studentId: string })[]> {
  const records = await getCollection(scope, attendanceCollection).find(
    { batchId, date: { $gte: firstDate } },
    { fields: ['presentIds', 'absentIds'] },
  );
  const presentCounts = countBy(
    records.flatMap((record) => record.presentIds),
    String,
  );
  const absentCounts = countBy(
    records.flatMap((record) => record.absentIds),
    String,
  );
  return Object.keys({ ...presentCounts, ...absentCounts }).map((studentId) => ({
    studentId,
    presentCount: presentCounts[studentId] ?? 0,
    absentCount: absentCounts[studentId] ?? 0,
  }));
}
