import { hasPermission } from '@tuition/core/access';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createError, createFieldError, createForbiddenError } from '../../errors';
import { emitEvent } from '../../events';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { createBatch, getBatch } from '../batches';
import { studentCollection } from '../students';
import { createPendingEnrolments } from './createEnrolments';
import { setEnrolmentStatus } from './setEnrolmentStatus';

/** Returns each student's enrolment in the batch, created if need be, except those that are already active. */
async function prepareTargets(
  scope: WorkspaceScope,
  studentIds: string[],
  batchId: string,
): Promise<EnrolmentDocument[]> {
  const enrolments = getCollection(scope, enrolmentCollection);
  const filter = { studentId: { $in: studentIds }, batchId };
  // The expiry job may not have run yet.
  const lapsed = await enrolments.find({ ...filter, status: 'active', validUntil: { $lt: scope.today } });
  await setEnrolmentStatus(scope, lapsed, 'expired');

  const existing = await enrolments.find(filter);
  const newcomers = await getCollection(scope, studentCollection).find({
    _id: { $in: studentIds, $nin: existing.map((enrolment) => enrolment.studentId) },
  });
  const created = await createPendingEnrolments(
    scope,
    newcomers.map((student) => ({ student, batchId })),
  );
  return [...existing.filter((enrolment) => enrolment.status !== 'active'), ...created];
}

/** Moves active enrolments to another batch. Each keeps its expiry date, and its history stays with the source. */
export async function moveEnrolments(
  scope: WorkspaceScope,
  sources: EnrolmentDocument[],
  targetBatchId: string,
): Promise<void> {
  await getBatch(scope, targetBatchId);
  if (sources.some((source) => source.batchId === targetBatchId))
    throw createFieldError('targetBatchId', 'enrolments.sameBatch');

  const targets = await prepareTargets(
    scope,
    sources.map((source) => source.studentId),
    targetBatchId,
  );
  const targetsByStudentId = new Map(targets.map((target) => [target.studentId, target]));
  const moves = sources.flatMap((source) => {
    const target = targetsByStudentId.get(source.studentId);
    return target ? [{ source, target: { ...target, validUntil: source.validUntil } }] : [];
  });
  await getCollection(scope, enrolmentCollection).bulkUpdate(
    moves.map(({ target: { _id, validUntil } }) => ({ filter: { _id }, update: { $set: { validUntil } } })),
  );
  await emitEvent(scope, 'enrolmentsMoving', { moves });
  // Activating first keeps each student counted, so a workspace above its plan's limit can still move them.
  await setEnrolmentStatus(
    scope,
    moves.map((move) => move.target),
    'active',
  );
  await setEnrolmentStatus(scope, sources, 'removed');
}

type Promotion = ApiInputs['enrolments']['promote'];

async function resolveTargetBatchId(scope: StaffScope, { batchId, target }: Promotion): Promise<string> {
  if ('batchId' in target) return target.batchId;
  if (!hasPermission(scope.member.role, 'batches.manage')) throw createForbiddenError();
  const { subject, name, schedule, capacity } = await getBatch(scope, batchId);
  return (await createBatch(scope, { subject, name, schedule, capacity, ...target }))._id;
}

/** Moves a batch's active students to an existing batch, or to a copy of it with a new grade and fee. */
export async function promoteBatch(scope: StaffScope, promotion: Promotion) {
  const enrolments = await getCollection(scope, enrolmentCollection).find({
    batchId: promotion.batchId,
    status: 'active',
    _id: { $nin: promotion.excludedEnrolmentIds },
  });
  const sources = enrolments.filter((enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active');
  if (sources.length === 0) throw createError('CONFLICT', 'enrolments.promotion.nobody');
  const batchId = await resolveTargetBatchId(scope, promotion);
  await moveEnrolments(scope, sources, batchId);
  return { batchId, movedCount: sources.length };
}
