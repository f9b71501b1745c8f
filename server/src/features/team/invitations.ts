import { PLAN_LIMITS } from '@tuition/core/workspaces';
import { getCollection, memberCollection, userCollection } from '../../access';
import {
  createWorkspaceScope,
  findWithWorkspace,
  getUnscopedCollection,
  runInEachWorkspace,
} from '../../access/crossWorkspace';
import { createId } from '../../db';
import { createError, createNotFoundError } from '../../errors';
import type { Job } from '../../jobs/job';
import { publishChange, resetSubscriptions } from '../../realtime';
import type { AccountScope, WorkspaceScope } from '../../scope';
import { leaveTransaction, runSerialTransaction } from '../../writes';
import { queueNotification } from '../notifications';
import { releaseUsage } from '../workspaces';
import { recordTeamChange } from './members';
import { invitationCollection, type InvitationDocument } from './store';

/** Stops counting the invitations whose time has run out. */
export async function expireInvitations(scope: WorkspaceScope): Promise<void> {
  const { modifiedCount } = await getCollection(scope, invitationCollection).updateMany(
    { state: 'pending', expiresAt: { $lte: scope.now } },
    { $set: { state: 'expired' } },
  );
  await releaseUsage(scope, 'teamMembers', modifiedCount);
}

export const expireInvitationsJob: Job = {
  name: 'expire-invitations',
  intervalSeconds: 600,
  async run(scope) {
    const lapsed = await getUnscopedCollection(scope, invitationCollection).find(
      { state: 'pending', expiresAt: { $lte: scope.now } },
      { fields: ['workspaceId'] },
    );
    await runInEachWorkspace(
      scope.runtime,
      lapsed.map((invitation) => invitation.workspaceId),
      (workspaceScope) => runSerialTransaction(workspaceScope, expireInvitations),
    );
  },
};

/** `invitation` must have been read in the scope's transaction. */
export async function deleteInvitation(scope: WorkspaceScope, invitation: InvitationDocument): Promise<void> {
  await getCollection(scope, invitationCollection).deleteOne({ _id: invitation._id });
  if (invitation.state === 'pending') await releaseUsage(scope, 'teamMembers', 1);
  publishChange(scope, [`staff:${scope.workspace._id}`], ['team', 'plans']);
}

/** Throws a 404 error unless the invitation was sent to the caller's address. */
export async function loadReceivedInvitation(accountScope: AccountScope, invitationId: string) {
  const [[invitation], { email }] = await Promise.all([
    findWithWorkspace(accountScope, invitationCollection, { _id: invitationId }),
    getUnscopedCollection(leaveTransaction(accountScope), userCollection).findOneOrThrow(
      { _id: accountScope.userId },
      { fields: ['email'] },
    ),
  ]);
  if (!invitation || invitation.email !== email) throw createNotFoundError();
  return { invitation, scope: createWorkspaceScope(accountScope, invitation.workspace) };
}

export async function acceptInvitation(accountScope: AccountScope, invitationId: string): Promise<void> {
  const { userId } = accountScope;
  const { invitation, scope } = await loadReceivedInvitation(accountScope, invitationId);
  const { role, batchIds, state, expiresAt } = invitation;
  if (state === 'expired' || expiresAt <= scope.now) throw createError('GONE', 'team.invitationExpired');
  // The invitation is already counted, so the count exceeds the limit only after the plan has lapsed.
  if (scope.workspace.usage.teamMembers > PLAN_LIMITS[scope.workspace.plan].teamMembers)
    throw createError('CONFLICT', 'team.noRoom');

  await getCollection(scope, invitationCollection).deleteOne({ _id: invitationId });
  await getCollection(scope, memberCollection).insertOne({ _id: createId(), userId, role, batchIds });
  await recordTeamChange(scope, `team.activity.joined.${role}`, userId);
  await queueNotification(scope, {
    kind: 'workspace',
    audience: { type: 'staff', permission: 'workspace.manage' },
    message: { key: `team.joinedNotification.${role}` },
    path: '/team',
  });
  resetSubscriptions(scope, [`user:${userId}`]);
}
