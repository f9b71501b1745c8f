import {
  enrolmentCollection,
  getCollection,
  memberCollection,
  userCollection,
  type UserDocument,
} from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import type { Person } from '../../feature';
import { defineErasureJob } from '../../jobs/defineErasureJob';
import { applyLanguage } from '../../language';
import type { AccountScope, Scope, WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { idempotencyCollection } from '../../writes/store';
import { revokeAllSessions, revokeSignInCode } from '../auth';
import { setEnrolmentStatus } from '../enrolments';
import { anonymizeStudents } from '../students';
import { deleteInvitation, removeMember } from '../team';
import { loadAccountRecords } from './getAccount';
import { listPersonScopes } from './listPersonScopes';

/** Ends the login at once and frees its email address and Google account. The erasure job does the rest. */
export async function deleteAccount(scope: AccountScope): Promise<void> {
  const { user, members, invitations } = await loadAccountRecords(scope);
  if (members.some(({ role }) => role === 'owner')) throw createError('CONFLICT', 'account.ownsWorkspace');

  for (const { workspace } of members) await removeMember(createWorkspaceScope(scope, workspace), user._id);
  for (const invitation of invitations)
    await deleteInvitation(createWorkspaceScope(scope, invitation.workspace), invitation);
  if (user.email) await revokeSignInCode(scope, user.email);
  await revokeAllSessions(scope, user._id);
  await getUnscopedCollection(scope, userCollection).updateOne(
    { _id: user._id },
    {
      $set: {
        authId: `deleted:${user._id}`,
        email: null,
        name: scope.translate('account.deletedUser'),
        deletedAt: scope.now,
      },
      $unset: { googleSubject: true, phone: true, photoId: true },
    },
  );
}

/** The name is stored in the workspace's records, so it is in the language of their owner. */
async function getErasedStudentName(scope: WorkspaceScope): Promise<string> {
  const member = await getCollection(scope, memberCollection).findOne({ role: 'owner' });
  const owner =
    member && (await getUnscopedCollection(scope, userCollection).findOne({ _id: member.userId }));
  return applyLanguage(scope, owner?.languageCode).translate('account.deletedStudent');
}

async function removeFromRoll(scope: WorkspaceScope, studentIds: string[]): Promise<void> {
  const enrolments = await getCollection(scope, enrolmentCollection).find({
    studentId: { $in: studentIds },
    status: { $in: ['pending', 'active', 'expired'] },
  });
  await setEnrolmentStatus(scope, enrolments, 'removed');
  await anonymizeStudents(scope, studentIds, await getErasedStudentName(scope));
}

async function erasePerson(scope: WorkspaceScope, person: Person): Promise<void> {
  for (const feature of scope.runtime.features) await feature.erasePerson?.(scope, person);
  // Last, because it cuts the link by which a repeated run finds the Students.
  await runSerialTransaction(scope, (transactionScope) =>
    removeFromRoll(transactionScope, person.studentIds),
  );
}

async function eraseAccount(scope: Scope, user: UserDocument): Promise<void> {
  for (const { workspaceScope, person } of await listPersonScopes(scope, user))
    await erasePerson(workspaceScope, person);
  for (const feature of scope.runtime.features) await feature.eraseUser?.(scope, user._id);
  await getUnscopedCollection(scope, idempotencyCollection).deleteMany({ _id: { $regex: `^${user._id}:` } });
}

export const eraseAccountsJob = defineErasureJob('erase-accounts', userCollection, eraseAccount);
