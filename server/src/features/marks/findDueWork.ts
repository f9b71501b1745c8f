import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { contentCollection, submissionCollection } from '../classwork';

/** Reads a batch's work that is due from `firstDueAt` to `lastDueAt`, with the students who have submitted it. */
export async function findDueWork(scope: WorkspaceScope, batchId: string, firstDueAt: Date, lastDueAt: Date) {
  const items = await getCollection(scope, contentCollection).aggregate<{
    dueAt: Date;
    submitterIds: string[];
  }>([
    { $match: { batchId, dueAt: { $gte: firstDueAt, $lte: lastDueAt }, state: 'published' } },
    {
      $lookup: {
        from: submissionCollection.name,
        localField: '_id',
        foreignField: 'contentId',
        pipeline: [{ $match: { workspaceId: scope.workspace._id } }, { $project: { _id: 0, studentId: 1 } }],
        as: 'submissions',
      },
    },
    { $project: { dueAt: 1, submitterIds: '$submissions.studentId' } },
  ]);
  return items.map(({ dueAt, submitterIds }) => ({ dueAt, submitterIds: new Set(submitterIds) }));
}
