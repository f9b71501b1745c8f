import { getCollection } from '../../access';
import { createError, hasErrorCode } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { queueNotification } from '../notifications';
import { reserveUsage } from '../workspaces';
import { storageAlertCollection } from './store';

/** Notifies the owner at most once a day, however often the students' phones retry. */
async function alertOwner(scope: WorkspaceScope): Promise<void> {
  const { modifiedCount, upsertedCount } = await getCollection(scope, storageAlertCollection).updateOne(
    { _id: scope.workspace._id },
    { $set: { alertedOn: scope.today } },
    { upsert: true },
  );
  if (modifiedCount + upsertedCount === 0) return;
  await queueNotification(scope, {
    kind: 'workspace',
    audience: { type: 'staff', permission: 'workspace.manage' },
    message: { key: 'files.storageFullForOwner' },
    path: '/files',
  });
}

/** Counts `sizeBytes` against the quota, or throws. A student is never told about the plan; the owner is. */
export async function reserveStorage(
  scope: WorkspaceScope,
  sizeBytes: number,
  { isStudent }: { isStudent: boolean },
): Promise<void> {
  try {
    await reserveUsage(scope, 'storageBytes', sizeBytes);
  } catch (error) {
    if (!isStudent || !hasErrorCode(error, 'PLAN_LIMIT')) throw error;
    // The refusal rolls the caller's transaction back, so the alert needs its own.
    await runTransaction<WorkspaceScope, void>({ ...scope, transaction: undefined }, alertOwner);
    throw createError('STORAGE_FULL', 'files.storageFullForStudent');
  }
}
