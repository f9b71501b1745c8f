import type { AttendanceTotals } from '@tuition/core/attendance';
import { countBy, groupBy } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { attendanceCollection } from './store';

/** Totals each student's classes in each of `batchIds`, from `firstDate` on. */
export async function listAttendanceTotals(
  scope: WorkspaceScope,
  batchIds: string[],
  firstDate: string,
): Promise<(AttendanceTotals & { batchId: string; studentId: string })[]> {
  const records = await getCollection(scope, attendanceCollection).find(
    { batchId: { $in: batchIds }, date: { $gte: firstDate } },
    { fields: ['batchId', 'presentIds', 'absentIds'] },
  );
  return Object.entries(groupBy(records, (record) => record.batchId)).flatMap(([batchId, batchRecords]) => {
    const presentCounts = countBy(
      batchRecords.flatMap((record) => record.presentIds),
      String,
    );
    const absentCounts = countBy(
      batchRecords.flatMap((record) => record.absentIds),
      String,
    );
    return Object.keys({ ...presentCounts, ...absentCounts }).map((studentId) => ({
      batchId,
      studentId,
      presentCount: presentCounts[studentId] ?? 0,
      absentCount: absentCounts[studentId] ?? 0,
    }));
  });
}
