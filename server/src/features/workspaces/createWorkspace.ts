import { DEFAULT_TIME_ZONE } from '@tuition/core/common';
import { lockUser, memberCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createId } from '../../db';
import { createError } from '../../errors';
import type { AccountScope } from '../../scope';

const MAX_OWNED_WORKSPACES = 10;

export async function createWorkspace(
  scope: AccountScope,
  fields: { name: string; city: string },
): Promise<string> {
  const workspaces = getUnscopedCollection(scope, workspaceCollection);
  await lockUser(scope);
  if ((await workspaces.countDocuments({ ownerId: scope.userId })) >= MAX_OWNED_WORKSPACES) {
    throw createError('CONFLICT', 'workspaces.tooMany', { limit: MAX_OWNED_WORKSPACES });
  }

  const workspaceId = createId();
  await workspaces.insertOne({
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
  await getUnscopedCollection(scope, memberCollection).insertOne({
    _id: createId(),
    workspaceId,
    userId: scope.userId,
    role: 'owner',
    batchIds: [],
  });
  return workspaceId;
}
