import { hasPermission } from '@tuition/core/access';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { batchCollection } from '../batches';
import { getPendingSubmissions } from '../classwork';
import { getFeeOverview } from '../fees';
import { buildRunningBatchFilter, listStaffClasses } from '../timetable';

async function countActiveStudents(scope: StaffScope): Promise<number> {
  if (scope.member.role !== 'teacher') return scope.workspace.usage.students;
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { status: 'active', ...buildBatchAccessFilter(scope.member) },
    { fields: ['studentId'] },
  );
  return new Set(enrolments.map(({ studentId }) => studentId)).size;
}

async function summarizeBatches(scope: StaffScope) {
  const [totals] = await getCollection(scope, batchCollection).aggregate<{
    batchCount: number;
    pendingCount: number;
    firstBatchId: string;
  }>([
    { $match: buildRunningBatchFilter(scope.member) },
    {
      $group: {
        _id: null,
        batchCount: { $sum: 1 },
        pendingCount: { $sum: '$pendingCount' },
        firstBatchId: { $min: '$_id' },
      },
    },
  ]);
  return totals ?? { batchCount: 0, pendingCount: 0, firstBatchId: null };
}

export async function getTutorHome(scope: StaffScope) {
  const { role } = scope.member;
  const [{ pendingCount, ...batchTotals }, todaysClasses, activeStudentCount, fees, pendingSubmissions] =
    await Promise.all([
      summarizeBatches(scope),
      listStaffClasses(scope, scope.today),
      countActiveStudents(scope),
      hasPermission(role, 'fees.manage') ? getFeeOverview(scope) : null,
      hasPermission(role, 'classwork.manage') ? getPendingSubmissions(scope) : null,
    ]);
  return {
    ...batchTotals,
    activeStudentCount,
    todaysClasses,
    joinRequestCount: hasPermission(role, 'students.manage') ? pendingCount : null,
    feeDuesInr: fees?.feeDuesInr ?? null,
    revenueByMonth: fees?.revenueByMonth ?? null,
    pendingSubmissions,
  };
}
