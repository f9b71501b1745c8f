import type { ApiInputs } from '@tuition/core/contract';
import { hasPlanFeature } from '@tuition/core/workspaces';
import { getCollection } from '../../access';
import { createNotFoundError } from '../../errors';
import type { StaffScope } from '../../scope';
import { studentCollection } from '../students';
import { submissionCollection, type SubmissionDocument } from './store';
import { toSubmissionView } from './views';

type SubmissionParams = ApiInputs['submissions']['get'];

/** Includes `batchId`, because that is the id that the guard checked. */
export function buildSubmissionFilter({ batchId, contentId, submissionId }: SubmissionParams) {
  return { _id: submissionId, batchId, contentId };
}

export async function getNamedSubmission(scope: StaffScope, params: SubmissionParams) {
  const [submission] = await getCollection(scope, submissionCollection).aggregate<
    SubmissionDocument & { studentName: string }
  >([
    { $match: buildSubmissionFilter(params) },
    {
      $lookup: {
        from: studentCollection.name,
        localField: 'studentId',
        foreignField: '_id',
        as: 'studentName',
      },
    },
    { $set: { studentName: { $ifNull: [{ $first: '$studentName.name' }, ''] } } },
  ]);
  if (!submission) throw createNotFoundError();
  return submission;
}

export async function getSubmissionForEvaluation(scope: StaffScope, params: SubmissionParams) {
  const { batchId, contentId, submissionId } = params;
  const [submission, pending] = await Promise.all([
    getNamedSubmission(scope, params),
    getCollection(scope, submissionCollection).find(
      { batchId, contentId, state: 'pending' },
      { fields: ['_id'] },
    ),
  ]);
  // Ids follow the order of first submission. The queue wraps around, so a skipped student comes up again.
  const otherIds = pending
    .map(({ _id }) => _id)
    .filter((id) => id !== submissionId)
    .toSorted();
  const isAiAvailable =
    scope.runtime.services.feedbackModel !== undefined &&
    hasPlanFeature(scope.workspace.plan, 'aiSuggestions');
  return {
    ...toSubmissionView(submission),
    nextSubmissionId: otherIds.find((id) => id > submissionId) ?? otherIds[0] ?? null,
    otherPendingCount: otherIds.length,
    canSuggest: isAiAvailable && submission.submittedAt !== null,
  };
}
