import type { MessageKey, MessageParams } from '@tuition/core/i18n';
import type { MemberAccess } from '@tuition/core/team';
import { getCollection, memberCollection, userCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createFieldError, createForbiddenError, createNotFoundError } from '../../errors';
import { emitEvent } from '../../events';
import { publishChange, resetSubscriptions, type Channel } from '../../realtime';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { findBatches } from '../batches';
import { releaseUsage, requireOwnershipCapacity } from '../workspaces';

export async function recordTeamChange(
  scope: WorkspaceScope,
  key: MessageKey,
  memberUserId?: string,
  params?: MessageParams,
): Promise<void> {
  const message = { key, params: params ?? {} };
  await recordActivity(scope, [
    { category: 'roles', studentId: null, message, ...(memberUserId && { memberUserId }) },
  ]);
  publishChange(scope, [`staff:${scope.workspace._id}`], ['team', 'plans', 'activity']);
}

async function applyAccessChange(scope: WorkspaceScope, userIds: string[]): Promise<void> {
  await emitEvent(scope, 'memberAccessChanged', { userIds });
  resetSubscriptions(
    scope,
    userIds.map((userId): Channel => `user:${userId}`),
  );
}

/** Drops a manager's batches, and refuses a batch that is not in the workspace. */
export async function validateMemberAccess(
  scope: WorkspaceScope,
  access: MemberAccess,
): Promise<MemberAccess> {
  const batchIds = access.role === 'teacher' ? [...new Set(access.batchIds)] : [];
  if (batchIds.length > 0 && (await findBatches(scope, batchIds)).length < batchIds.length)
    throw createFieldError('batchIds', 'team.unknownBatch');
  return { role: access.role, batchIds };
}

export async function updateMember(
  scope: WorkspaceScope,
  userId: string,
  requested: MemberAccess,
): Promise<void> {
  const access = await validateMemberAccess(scope, requested);
  const { matchedCount, modifiedCount } = await getCollection(scope, memberCollection).updateOne(
    { userId, role: { $ne: 'owner' } },
    { $set: access },
  );
  if (matchedCount === 0) throw createNotFoundError();
  if (modifiedCount === 0) return;
  await recordTeamChange(scope, `team.activity.changed.${access.role}`, userId, {
    count: access.batchIds.length,
  });
  await applyAccessChange(scope, [userId]);
}

export async function removeMember(scope: WorkspaceScope, userId: string): Promise<void> {
  const deletedCount = await getCollection(scope, memberCollection).deleteOne({
    userId,
    role: { $ne: 'owner' },
  });
  if (deletedCount === 0) throw createNotFoundError();
  await releaseUsage(scope, 'teamMembers', 1);
  await getUnscopedCollection(scope, userCollection).updateOne(
    { _id: userId },
    { $addToSet: { formerWorkspaceIds: scope.workspace._id } },
  );
  await recordTeamChange(
    scope,
    userId === scope.userId ? 'team.activity.left' : 'team.activity.removed',
    userId,
  );
  await applyAccessChange(scope, [userId]);
}

/** Makes a member the owner, and the caller a manager. The size of the team does not change. */
export async function transferOwnership(scope: StaffScope, newOwnerId: string): Promise<void> {
  const { matchedCount } = await getCollection(scope, workspaceCollection).updateOne(
    { ownerId: scope.userId },
    { $set: { ownerId: newOwnerId } },
  );
  // A concurrent transfer has committed since the guard admitted the caller.
  if (matchedCount === 0) throw createForbiddenError();

  const members = getCollection(scope, memberCollection);
  const promotion = await members.updateOne(
    { userId: newOwnerId, role: { $ne: 'owner' } },
    { $set: { role: 'owner', batchIds: [] } },
  );
  if (promotion.matchedCount === 0) throw createNotFoundError();
  await requireOwnershipCapacity(scope, newOwnerId);
  await members.updateOne({ userId: scope.userId }, { $set: { role: 'manager' } });
  await recordTeamChange(scope, 'team.activity.transferred', newOwnerId);
  await applyAccessChange(scope, [newOwnerId, scope.userId]);
}
