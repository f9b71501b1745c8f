import { hasPermission } from '@tuition/core/access';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createId } from '../../db';
import { createError, createFieldError, createForbiddenError } from '../../errors';
import type { EnrolmentChange, StaffScope, WorkspaceScope } from '../../scope';
import { createBatch, getBatch } from '../batches';
import { saveEnrolments } from './saveEnrolments';

/** Reads the students' existing enrolments in the batch, keyed by student id. */
async function loadTargets(scope: WorkspaceScope, studentIds: string[], batchId: string) {
  const stored = await getCollection(scope, enrolmentCollection).find({
    studentId: { $in: studentIds },
    batchId,
  });
  // The expiry job may not have run yet.
  const expiries = stored.map((before) => ({
    before,
    after: { ...before, status: getEffectiveStatus(before, scope.today) },
  }));
  await saveEnrolments(scope, expiries);
  return new Map(expiries.map(({ after }) => [after.studentId, after]));
}

/** Moves active enrolments to another batch. Each keeps its expiry date, and its history stays with the source. */
export async function moveEnrolments(
  scope: WorkspaceScope,
  sources: EnrolmentDocument[],
  targetBatchId: string,
): Promise<void> {
  if (sources.some((source) => source.batchId === targetBatchId))
    throw createFieldError('targetBatchId', 'enrolments.sameBatch');

  const targetsByStudentId = await loadTargets(
    scope,
    sources.map((source) => source.studentId),
    targetBatchId,
  );
  const changes = sources.flatMap((source): EnrolmentChange[] => {
    const before = targetsByStudentId.get(source.studentId) ?? null;
    const target = before ?? { ...source, _id: createId(), batchId: targetBatchId, joinedAt: scope.now };
    return [
      {
        before,
        after: { ...target, status: 'active', validUntil: source.validUntil },
        movedFromId: source._id,
      },
      { before: source, after: { ...source, status: 'removed' } },
    ];
  });
  await saveEnrolments(scope, changes);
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
