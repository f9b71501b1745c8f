import { hasPermission } from '@tuition/core/access';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { countSeats, listRunningBatches } from '../batches';
import { getPendingSubmissions } from '../classwork';
import { getFeeOverview } from '../fees';
import { addStudentCounts, listStaffClasses } from '../timetable';

async function countActiveStudents(scope: StaffScope): Promise<number> {
  if (scope.member.role !== 'teacher') return scope.workspace.usage.students;
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { status: 'active', ...buildBatchAccessFilter(scope.member) },
    { fields: ['studentId'] },
  );
  return new Set(enrolments.map(({ studentId }) => studentId)).size;
}

export async function getTutorHome(scope: StaffScope) {
  const { role } = scope.member;
  const [batches, seatCounts, todaysClasses, activeStudentCount, fees, pendingSubmissions] =
    await Promise.all([
      listRunningBatches(scope, scope.member),
      countSeats(scope),
      listStaffClasses(scope, scope.today),
      countActiveStudents(scope),
      hasPermission(role, 'fees.manage') ? getFeeOverview(scope) : null,
      hasPermission(role, 'classwork.manage') ? getPendingSubmissions(scope) : null,
    ]);
  return {
    batchCount: batches.length,
    firstBatchId: batches[0]?._id ?? null,
    activeStudentCount,
    todaysClasses: addStudentCounts(todaysClasses, seatCounts),
    joinRequestCount: hasPermission(role, 'students.manage') ? seatCounts.pendingCount : null,
    feeDuesInr: fees?.feeDuesInr ?? null,
    revenueByMonth: fees?.revenueByMonth ?? null,
    pendingSubmissions,
  };
}
