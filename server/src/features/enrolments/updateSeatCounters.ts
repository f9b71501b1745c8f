import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { groupBy, sumBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import { createError, createNotFoundError } from '../../errors';
import type { EnrolmentChange, WorkspaceScope } from '../../scope';
import { batchCollection, type BatchDocument } from '../batches';
import { studentCollection } from '../students';
import { releaseUsage, reserveUsage } from '../workspaces';

/** Returns by how much `changes` raise the number of enrolments with `status`. */
function getCountChange(changes: EnrolmentChange[], status: EnrolmentStatus): number {
  return sumBy(
    changes,
    ({ before, after }) => Number(after.status === status) - Number(before?.status === status),
  );
}

async function updateBatchCounters(
  scope: WorkspaceScope,
  changes: EnrolmentChange[],
): Promise<BatchDocument[]> {
  const changesByBatchId = groupBy(changes, ({ after }) => after.batchId);
  const batches = await getCollection(scope, batchCollection).updateAndRead(
    Object.entries(changesByBatchId).map(([id, batchChanges]) => ({
      id,
      update: {
        $inc: {
          activeCount: getCountChange(batchChanges, 'active'),
          pendingCount: getCountChange(batchChanges, 'pending'),
        },
      },
    })),
  );
  if (batches.length < Object.keys(changesByBatchId).length) throw createNotFoundError();
  // Throwing rolls the increment back. Concurrent increments conflict, so the check sees the true count.
  for (const batch of batches) {
    const batchChanges = changesByBatchId[batch._id] ?? [];
    const addsActive = getCountChange(batchChanges, 'active') > 0;
    const addsPending = getCountChange(batchChanges, 'pending') > 0;
    if (batch.archived && (addsActive || addsPending))
      throw createError('CONFLICT', 'batches.archivedNotice');
    if (addsActive && batch.activeCount > batch.capacity) throw createError('CONFLICT', 'joining.batchFull');
  }
  return batches;
}

async function updateStudentCounters(scope: WorkspaceScope, changes: EnrolmentChange[]): Promise<void> {
  const incrementsByStudentId = new Map(
    Object.entries(groupBy(changes, ({ after }) => after.studentId))
      .map(([studentId, studentChanges]) => [studentId, getCountChange(studentChanges, 'active')] as const)
      .filter(([, increment]) => increment !== 0),
  );
  const students = await getCollection(scope, studentCollection).updateAndRead(
    Array.from(incrementsByStudentId, ([id, activeEnrolmentCount]) => ({
      id,
      update: { $inc: { activeEnrolmentCount }, $set: { isApplicant: false } },
    })),
  );
  const newlyCounted = students.filter(
    ({ _id, activeEnrolmentCount }) => activeEnrolmentCount === incrementsByStudentId.get(_id),
  );
  const noLongerCounted = students.filter(({ activeEnrolmentCount }) => activeEnrolmentCount === 0);
  await reserveUsage(scope, 'students', newlyCounted.length);
  await releaseUsage(scope, 'students', noLongerCounted.length);
}

/** Updates the batch and plan counters for `changes`, and returns their batches. Throws when a limit is exceeded. */
export async function updateSeatCounters(
  scope: WorkspaceScope,
  changes: EnrolmentChange[],
): Promise<Map<string, BatchDocument>> {
  if (!scope.transaction) throw new Error('updateSeatCounters requires a scope with a transaction');
  const batches = await updateBatchCounters(scope, changes);
  await updateStudentCounters(scope, changes);
  return indexById(batches);
}
