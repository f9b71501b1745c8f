import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import { getCollection, type EnrolmentDocument } from '../../access';
import { createError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import { studentCollection } from '../students';
import { releaseUsage, reserveUsage } from '../workspaces';

/** Returns by how much the number of enrolments with `countedStatus` changes when all move to `newStatus`. */
function getCountChange(
  enrolments: EnrolmentDocument[],
  newStatus: EnrolmentStatus,
  countedStatus: EnrolmentStatus,
): number {
  const previousCount = enrolments.filter((enrolment) => enrolment.status === countedStatus).length;
  return (newStatus === countedStatus ? enrolments.length : 0) - previousCount;
}

async function updateBatchCounters(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  status: EnrolmentStatus,
) {
  for (const [batchId, batchEnrolments] of Object.entries(
    groupBy(enrolments, (enrolment) => enrolment.batchId),
  )) {
    const activeCount = getCountChange(batchEnrolments, status, 'active');
    const pendingCount = getCountChange(batchEnrolments, status, 'pending');
    const batch = await getCollection(scope, batchCollection).findOneAndUpdate(
      { _id: batchId },
      { $inc: { activeCount, pendingCount } },
    );
    // Throwing rolls the increment back. Concurrent increments conflict, so the check sees the true count.
    if (batch && activeCount > 0) {
      if (batch.archived) throw createError('CONFLICT', 'batches.archivedNotice');
      if (batch.activeCount > batch.capacity) throw createError('CONFLICT', 'joining.batchFull');
    }
  }
}

async function updateStudentCounters(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  status: EnrolmentStatus,
) {
  const changing = enrolments.filter(
    (enrolment) => (enrolment.status === 'active') !== (status === 'active'),
  );
  if (changing.length === 0) return;
  const enrolmentsByStudentId = groupBy(changing, (enrolment) => enrolment.studentId);
  const collection = getCollection(scope, studentCollection);
  const students = await collection.find(
    { _id: { $in: Object.keys(enrolmentsByStudentId) } },
    { fields: ['activeEnrolmentCount'] },
  );
  const counts = students.map(({ _id, activeEnrolmentCount }) => ({
    _id,
    before: activeEnrolmentCount,
    after: activeEnrolmentCount + getCountChange(enrolmentsByStudentId[_id] ?? [], status, 'active'),
  }));

  await reserveUsage(scope, 'students', counts.filter(({ before }) => before === 0).length);
  await releaseUsage(scope, 'students', counts.filter(({ after }) => after === 0).length);
  for (const [count, group] of Object.entries(groupBy(counts, ({ after }) => after))) {
    await collection.updateMany(
      { _id: { $in: group.map((student) => student._id) } },
      { $set: { activeEnrolmentCount: Number(count), isApplicant: false } },
    );
  }
}

/** Updates the batch and plan counters for moving `enrolments` to `status`. Throws when a limit is exceeded. */
export async function updateSeatCounters(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  status: EnrolmentStatus,
): Promise<void> {
  if (!scope.transaction) throw new Error('updateSeatCounters requires a scope with a transaction');
  await updateBatchCounters(scope, enrolments, status);
  await updateStudentCounters(scope, enrolments, status);
}
