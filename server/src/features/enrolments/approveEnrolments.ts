import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { findBatches } from '../batches';
import { findRollMatches, studentCollection } from '../students';
import { getRemainingUsage } from '../workspaces';
import { saveEnrolments, setEnrolmentStatus } from './saveEnrolments';

/** Activates enrolments. An expiry date in the past is cleared, since it would end the access again. */
export async function approveEnrolments(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
): Promise<void> {
  const hasLapsed = ({ validUntil }: EnrolmentDocument) => validUntil !== null && validUntil < scope.today;
  // The expiry job may not have run yet. Expiring first ends the old period where it really ended.
  await setEnrolmentStatus(scope, enrolments.filter(hasLapsed), 'expired');
  await saveEnrolments(
    scope,
    enrolments.map((enrolment) =>
      hasLapsed(enrolment)
        ? {
            before: { ...enrolment, status: 'expired' },
            after: { ...enrolment, status: 'active', validUntil: null },
          }
        : { before: enrolment, after: { ...enrolment, status: 'active' } },
    ),
  );
}

/** Returns those of `pending`, in order, that batch capacity and the plan have room for. */
export async function selectAdmissible(
  scope: WorkspaceScope,
  pending: EnrolmentDocument[],
): Promise<EnrolmentDocument[]> {
  const batches = await findBatches(
    scope,
    pending.map((enrolment) => enrolment.batchId),
  );
  const freeSeatsByBatchId = new Map(batches.map((batch) => [batch._id, batch.capacity - batch.activeCount]));
  const countedStudents = await getCollection(scope, studentCollection).find(
    { _id: { $in: pending.map((enrolment) => enrolment.studentId) }, activeEnrolmentCount: { $gt: 0 } },
    { fields: ['_id'] },
  );
  const countedStudentIds = new Set(countedStudents.map((student) => student._id));
  const maxCountedStudents = countedStudentIds.size + (await getRemainingUsage(scope, 'students'));

  const admissible: EnrolmentDocument[] = [];
  for (const enrolment of pending) {
    const freeSeats = freeSeatsByBatchId.get(enrolment.batchId) ?? 0;
    const fitsPlan =
      countedStudentIds.has(enrolment.studentId) || countedStudentIds.size < maxCountedStudents;
    if (freeSeats <= 0 || !fitsPlan) continue;
    freeSeatsByBatchId.set(enrolment.batchId, freeSeats - 1);
    countedStudentIds.add(enrolment.studentId);
    admissible.push(enrolment);
  }
  return admissible;
}

/**
 * Approves pending enrolments in order of joining, as far as capacity and the plan allow. A request that matches
 * a roll entry is left for staff to decide.
 */
export async function approveAllPending(scope: WorkspaceScope, batchId: string | undefined) {
  const requests = await getCollection(scope, enrolmentCollection).find(
    { status: 'pending', ...(batchId && { batchId }) },
    { sort: { joinedAt: 1, _id: 1 } },
  );
  const matchesByStudentId = await findRollMatches(
    scope,
    requests.map((request) => request.studentId),
  );
  const pending = requests.filter((request) => !matchesByStudentId.get(request.studentId)?.length);
  const admissible = await selectAdmissible(scope, pending);
  // When nobody fits, approving the first request throws the error that names the limit.
  await approveEnrolments(scope, admissible.length > 0 ? admissible : pending.slice(0, 1));
  return {
    approvedCount: admissible.length,
    remainingCount: pending.length - admissible.length,
    matchedCount: requests.length - pending.length,
  };
}
