import { DEFAULT_TIME_ZONE } from '@tuition/core/common';
import { lockUser, memberCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createId } from '../../db';
import { createError } from '../../errors';
import type { AccountScope, Scope } from '../../scope';

const MAX_OWNED_WORKSPACES = 10;

/** Call it in the transaction that has just given `userId` a workspace. Throwing rolls that back. */
export async function requireOwnershipCapacity(scope: Scope, userId: string): Promise<void> {
  await lockUser({ ...scope, userId });
  const ownedCount = await getUnscopedCollection(scope, workspaceCollection).countDocuments({
    ownerId: userId,
  });
  if (ownedCount > MAX_OWNED_WORKSPACES)
    throw createError('CONFLICT', 'workspaces.tooMany', { limit: MAX_OWNED_WORKSPACES });
}

export async function createWorkspace(
  scope: AccountScope,
  fields: { name: string; city: string },
): Promise<string> {
  const workspaceId = createId();
  await getUnscopedCollection(scope, workspaceCollection).insertOne({
    ...fields,
    _id: workspaceId,
    workspaceId,
    logoFileId: null,
    ownerId: scope.userId,
    timeZone: DEFAULT_TIME_ZONE,
    plan: 'basic',
    planExpiresAt: null,
    usage: { batches: 0, students: 0, storageBytes: 0, teamMembers: 0 },
    createdAt: scope.now,
  });
  await requireOwnershipCapacity(scope, scope.userId);
  await getUnscopedCollection(scope, memberCollection).insertOne({
    _id: createId(),
    workspaceId,
    userId: scope.userId,
    role: 'owner',
    batchIds: [],
  });
  return workspaceId;
}
