import { groupBy, sum, sumBy } from 'es-toolkit';
import { getCollection, type EnrolmentDocument } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { contentCollection, submissionCollection } from '../classwork';
import { getAveragesByStudentId } from './averages';

interface PastDueWork {
  batchId: string;
  dueAt: Date;
  submitterIds: string[];
}

/** Reads the work that fell due between `since` and now. Work with no due date cannot be missed. */
export function findPastDueWork(scope: WorkspaceScope, batchIds: string[], since: Date) {
  return getCollection(scope, contentCollection).aggregate<PastDueWork>([
    { $match: { batchId: { $in: batchIds }, dueAt: { $gte: since, $lte: scope.now }, state: 'published' } },
    {
      $lookup: {
        from: submissionCollection.name,
        localField: '_id',
        foreignField: 'contentId',
        pipeline: [{ $match: { workspaceId: scope.workspace._id } }, { $project: { _id: 0, studentId: 1 } }],
        as: 'submissions',
      },
    },
    { $project: { batchId: 1, dueAt: 1, submitterIds: '$submissions.studentId' } },
  ]);
}

/** For each batch, the submissions received and expected for `work`. */
export function listSubmissionRates(batches: { _id: string; activeCount: number }[], work: PastDueWork[]) {
  const workByBatchId = groupBy(work, ({ batchId }) => batchId);
  return batches.map(({ _id: batchId, activeCount }) => {
    const counts = (workByBatchId[batchId] ?? []).map(({ submitterIds }) => submitterIds.length);
    return {
      batchId,
      submittedCount: sum(counts),
      // Students who have since left may outnumber the active ones.
      expectedCount: sumBy(counts, (count) => Math.max(count, activeCount)),
    };
  });
}

/**
 * For each student of `enrolments`, their average in those batches since `since`, and how much of `work` they missed.
 * Work that fell due before a student joined is not counted.
 */
export async function listStudentWorkStats(
  scope: WorkspaceScope,
  enrolments: Pick<EnrolmentDocument, 'studentId' | 'batchId' | 'joinedAt'>[],
  work: PastDueWork[],
  since: Date,
) {
  const enrolmentsByStudentId = groupBy(enrolments, ({ studentId }) => studentId);
  const averages = await getAveragesByStudentId(scope, {
    studentId: { $in: Object.keys(enrolmentsByStudentId) },
    batchId: { $in: [...new Set(enrolments.map(({ batchId }) => batchId))] },
    publishedAt: { $gte: since },
  });
  const workByBatchId = groupBy(work, ({ batchId }) => batchId);

  return Object.entries(enrolmentsByStudentId).map(([studentId, ownEnrolments]) => {
    const assigned = ownEnrolments.flatMap(({ batchId, joinedAt }) =>
      (workByBatchId[batchId] ?? []).filter(({ dueAt }) => dueAt > joinedAt),
    );
    return {
      studentId,
      averagePercent: averages.get(studentId) ?? null,
      assignedCount: assigned.length,
      missedCount: assigned.filter(({ submitterIds }) => !submitterIds.includes(studentId)).length,
    };
  });
}
