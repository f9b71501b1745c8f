import { groupBy, sumBy } from 'es-toolkit';
import { getCollection, type EnrolmentDocument } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { contentCollection, submissionCollection } from '../classwork';
import { getAveragesByStudentId } from './averages';

/** Reads the work that fell due between `since` and now. Work with no due date cannot be missed. */
function findPastDueWork(scope: WorkspaceScope, batchIds: string[], since: Date) {
  return getCollection(scope, contentCollection).find(
    { batchId: { $in: [...new Set(batchIds)] }, dueAt: { $gte: since, $lte: scope.now }, state: 'published' },
    { fields: ['batchId', 'dueAt'] },
  );
}

/** For each batch, the submissions received and expected for work that fell due since `since`. */
export async function listSubmissionRates(
  scope: WorkspaceScope,
  batches: { _id: string; activeCount: number }[],
  since: Date,
) {
  const work = await findPastDueWork(
    scope,
    batches.map(({ _id }) => _id),
    since,
  );
  const groups = await getCollection(scope, submissionCollection).aggregate<{ _id: string; count: number }>([
    { $match: { contentId: { $in: work.map(({ _id }) => _id) } } },
    { $group: { _id: '$contentId', count: { $sum: 1 } } },
  ]);
  const countsByContentId = new Map(groups.map(({ _id, count }) => [_id, count]));
  const workByBatchId = groupBy(work, ({ batchId }) => batchId);
  return batches.map(({ _id: batchId, activeCount }) => {
    const counts = (workByBatchId[batchId] ?? []).map(({ _id }) => countsByContentId.get(_id) ?? 0);
    return {
      batchId,
      submittedCount: sumBy(counts, (count) => count),
      // Students who have since left may outnumber the active ones.
      expectedCount: sumBy(counts, (count) => Math.max(count, activeCount)),
    };
  });
}

/**
 * For each student of `enrolments`, their average and missed work in those batches since `since`.
 * Work that fell due before a student joined is not counted.
 */
export async function listStudentWorkStats(
  scope: WorkspaceScope,
  enrolments: Pick<EnrolmentDocument, 'studentId' | 'batchId' | 'joinedAt'>[],
  since: Date,
) {
  const enrolmentsByStudentId = groupBy(enrolments, ({ studentId }) => studentId);
  const studentFilter = { studentId: { $in: Object.keys(enrolmentsByStudentId) } };
  const batchIds = [...new Set(enrolments.map(({ batchId }) => batchId))];
  const [work, averages] = await Promise.all([
    findPastDueWork(scope, batchIds, since),
    getAveragesByStudentId(scope, {
      ...studentFilter,
      batchId: { $in: batchIds },
      publishedAt: { $gte: since },
    }),
  ]);
  const groups = await getCollection(scope, submissionCollection).aggregate<{
    _id: string;
    studentIds: string[];
  }>([
    { $match: { contentId: { $in: work.map(({ _id }) => _id) } } },
    { $group: { _id: '$contentId', studentIds: { $push: '$studentId' } } },
  ]);
  const submittersByContentId = new Map(groups.map(({ _id, studentIds }) => [_id, new Set(studentIds)]));
  const workByBatchId = groupBy(work, ({ batchId }) => batchId);

  return Object.entries(enrolmentsByStudentId).map(([studentId, ownEnrolments]) => {
    const assigned = ownEnrolments.flatMap(({ batchId, joinedAt }) =>
      (workByBatchId[batchId] ?? []).filter(({ dueAt }) => dueAt !== null && dueAt > joinedAt),
    );
    return {
      studentId,
      averagePercent: averages.get(studentId) ?? null,
      assignedCount: assigned.length,
      missedCount: assigned.filter(({ _id }) => !submittersByContentId.get(_id)?.has(studentId)).length,
    };
  });
}
