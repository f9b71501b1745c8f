import { isEqual } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { runAfterCommit } from '../../writes';
import { detachFiles } from '../files';
import { buildContentSnapshot } from './buildSubmission';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  submissionCollection,
  type ContentSnapshot,
} from './store';

/** Deletes an item's submissions, ends their use of files, and returns how many there were. */
export async function deleteSubmissions(scope: WorkspaceScope, contentId: string): Promise<number> {
  const submissions = getCollection(scope, submissionCollection);
  const submissionIds = (await submissions.find({ contentId }, { fields: ['_id'] })).map(({ _id }) => _id);
  if (submissionIds.length === 0) return 0;
  await detachFiles(scope, submissionIds);
  return submissions.deleteMany({ contentId });
}

/**
 * A first submission does not conflict with a concurrent edit or removal of its item, so neither transaction
 * sees the other. Both call this, and whichever commits last repairs the submission. Locking the item instead
 * would make a whole batch's submissions wait for each other.
 */
export function syncSubmissionsAfterCommit(
  transactionScope: WorkspaceScope,
  contentId: string,
  submittedSnapshot?: ContentSnapshot,
): void {
  const scope = { ...transactionScope, transaction: undefined };
  runAfterCommit(transactionScope, async () => {
    const content = await getCollection(scope, contentCollection).findOne(
      { _id: contentId },
      { fields: CONTENT_SUMMARY_FIELDS },
    );
    const snapshot = content && buildContentSnapshot(content);
    if (!snapshot) await deleteSubmissions(scope, contentId);
    else if (!isEqual(snapshot, submittedSnapshot))
      await getCollection(scope, submissionCollection).updateMany({ contentId }, { $set: snapshot });
  });
}
