import { hasPermission } from '@tuition/core/access';
import { sumBy } from 'es-toolkit';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { batchCollection } from '../batches';
import { getPendingSubmissions } from '../classwork';
import { getFeeOverview } from '../fees';
import { listClasses } from '../timetable';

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
  const [batches, activeStudentCount, fees, pendingSubmissions] = await Promise.all([
    getCollection(scope, batchCollection).find({
      archived: false,
      ...buildBatchAccessFilter(scope.member, '_id'),
    }),
    countActiveStudents(scope),
    hasPermission(role, 'fees.manage') ? getFeeOverview(scope) : null,
    hasPermission(role, 'classwork.manage') ? getPendingSubmissions(scope) : null,
  ]);
  return {
    batchCount: batches.length,
    firstBatchId: batches[0]?._id ?? null,
    activeStudentCount,
    todaysClasses: await listClasses(scope, batches, 1),
    joinRequestCount: hasPermission(role, 'students.manage')
      ? sumBy(batches, (batch) => batch.pendingCount)
      : null,
    feeDuesInr: fees?.feeDuesInr ?? null,
    revenueByMonth: fees?.revenueByMonth ?? null,
    pendingSubmissions,
  };
}
