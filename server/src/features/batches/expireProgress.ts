import { getCollection } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from './store';

/** The new id makes every expiry a real write, so that it conflicts with a refresh that is running. */
export function buildExpiredProgress() {
  return { progressExpiresAt: null, progressRevision: createId() };
}

/** Call it with every change to a batch's attendance, marks, due dates or late submissions. */
export async function expireProgress(scope: WorkspaceScope, batchId: string): Promise<void> {
  await getCollection(scope, batchCollection).updateOne({ _id: batchId }, { $set: buildExpiredProgress() });
}
