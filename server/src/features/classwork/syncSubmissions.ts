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
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { leaveTransaction, runAfterCommit, runTransaction } from '../../writes';
import { detachFiles } from '../files';
import { buildContentSnapshot } from './buildSubmission';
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

async function syncSubmissions(
  scope: WorkspaceScope,
  contentId: string,
  submittedSnapshot?: ContentSnapshot,
): Promise<void> {
  const content = await getCollection(scope, contentCollection).findOne(
    { _id: contentId },
    { fields: CONTENT_SUMMARY_FIELDS },
  );
  const snapshot = content && buildContentSnapshot(content);
  if (!snapshot) await deleteSubmissions(scope, contentId);
  else if (!isEqual(snapshot, submittedSnapshot))
    await getCollection(scope, submissionCollection).updateMany({ contentId }, { $set: snapshot });
}

/** Call it with a first submission. It repairs the submission when an edit or removal has committed before it. */
export function syncSubmissionsAfterCommit(
  scope: WorkspaceScope,
  contentId: string,
  submittedSnapshot: ContentSnapshot,
): void {
  runAfterCommit(scope, () => syncSubmissions(leaveTransaction(scope), contentId, submittedSnapshot));
}

/** Call it with an edit or removal. The stored request survives a crash of either process. */
export async function scheduleSubmissionSync(scope: WorkspaceScope, contentId: string): Promise<void> {
  await getCollection(scope, submissionSyncCollection).insertOne({
    _id: createId(),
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
        for (const { _id, contentId } of await syncs.find(dueFilter)) {
          await runTransaction(workspaceScope, (transactionScope) =>
            syncSubmissions(transactionScope, contentId),
          );
          await syncs.deleteOne({ _id });
        }
      },
    );
  },
};
