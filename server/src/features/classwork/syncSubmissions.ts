/**
 * A first submission does not conflict with a concurrent edit or removal of its item, so neither transaction
 * sees the other. Locking the item would make a whole batch's submissions wait for each other, so the
 * submission is repaired afterwards.
 */

import { addSeconds } from 'date-fns/addSeconds';
import { isEqual } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import { createId } from '../../db';
import { emitEvent } from '../../events';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { leaveTransaction, runAfterCommit, runTransaction } from '../../writes';
import { detachFiles } from '../files';
import { buildContentSnapshot } from './buildSubmission';
import type { ContentParams } from './getContent';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  submissionCollection,
  submissionSyncCollection,
  type ContentSnapshot,
} from './store';

/** Longer than the deadlines of the edit and of a submission that began just before it committed. */
const SYNC_DELAY_SECONDS = 20;

/** Deletes an item's submissions, ends their use of files, and returns how many there were. */
export async function deleteSubmissions(scope: WorkspaceScope, contentId: string): Promise<number> {
  const submissions = getCollection(scope, submissionCollection);
  const submissionIds = (await submissions.find({ contentId }, { fields: ['_id'] })).map(({ _id }) => _id);
  if (submissionIds.length === 0) return 0;
  await detachFiles(scope, submissionIds);
  return submissions.deleteMany({ contentId });
}

/** Returns how many submissions it changed. */
async function applyContentState(
  scope: WorkspaceScope,
  contentId: string,
  submittedSnapshot?: ContentSnapshot,
): Promise<number> {
  const content = await getCollection(scope, contentCollection).findOne(
    { _id: contentId },
    { fields: CONTENT_SUMMARY_FIELDS },
  );
  if (!content) return deleteSubmissions(scope, contentId);
  const snapshot = buildContentSnapshot(content);
  if (isEqual(snapshot, submittedSnapshot)) return 0;
  return (await getCollection(scope, submissionCollection).updateMany({ contentId }, { $set: snapshot }))
    .modifiedCount;
}

async function syncSubmissions(
  scope: WorkspaceScope,
  { batchId, contentId }: ContentParams,
  submittedSnapshot?: ContentSnapshot,
): Promise<void> {
  const changedCount = await applyContentState(scope, contentId, submittedSnapshot);
  if (changedCount > 0) await emitEvent(scope, 'progressChanged', { batchIds: [batchId] });
}

/** Both sides call it, so whichever commits last repairs the submission. */
export function syncSubmissionsAfterCommit(
  scope: WorkspaceScope,
  params: ContentParams,
  submittedSnapshot?: ContentSnapshot,
): void {
  runAfterCommit(scope, () => syncSubmissions(leaveTransaction(scope), params, submittedSnapshot));
}

/** Call it with an edit or removal. It also stores a request for the job, which survives a crash of either process. */
export async function scheduleSubmissionSync(
  scope: WorkspaceScope,
  { batchId, contentId }: ContentParams,
): Promise<void> {
  syncSubmissionsAfterCommit(scope, { batchId, contentId });
  await getCollection(scope, submissionSyncCollection).insertOne({
    _id: createId(),
    batchId,
    contentId,
    dueAt: addSeconds(scope.now, SYNC_DELAY_SECONDS),
  });
}

export const syncSubmissionsJob: Job = {
  name: 'sync-submissions',
  intervalSeconds: 10,
  async run(scope) {
    const dueFilter = { dueAt: { $lte: scope.now } };
    const dueSyncs = await getUnscopedCollection(scope, submissionSyncCollection).find(dueFilter, {
      fields: ['workspaceId'],
    });
    await runInEachWorkspace(
      scope.runtime,
      dueSyncs.map(({ workspaceId }) => workspaceId),
      async (workspaceScope) => {
        const syncs = getCollection(workspaceScope, submissionSyncCollection);
        for (const sync of await syncs.find(dueFilter)) {
          await runTransaction(workspaceScope, (transactionScope) => syncSubmissions(transactionScope, sync));
          await syncs.deleteOne({ _id: sync._id });
        }
      },
    );
  },
};
