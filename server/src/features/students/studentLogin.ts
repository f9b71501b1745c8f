import { enrolmentCollection, getCollection, sessionCollection, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { emitEvent } from '../../events';
import { listUserChannels, publishChange, resetSubscriptions } from '../../realtime';
import type { Scope, WorkspaceScope } from '../../scope';
import { studentCollection, type StudentDocument } from './store';

/** The `authId` of the login that a student's personal link signs in to. */
export function buildLinkAuthId(studentId: string): string {
  return `student:${studentId}`;
}

/**
 * Connects `student` to a login, or to none. It cancels an unused personal link, and ends the sessions that
 * an earlier link started.
 */
export async function setStudentLogin(
  scope: WorkspaceScope,
  student: StudentDocument,
  userId: string | null,
  { hasLinkLogin = false } = {},
): Promise<void> {
  await getCollection(scope, enrolmentCollection).updateMany(
    { studentId: student._id },
    { $set: { userId } },
  );
  await getCollection(scope, studentCollection).updateOne(
    { _id: student._id },
    { $set: { userId, hasLinkLogin, personalLink: null } },
  );
  if (student.hasLinkLogin && student.userId)
    await getUnscopedCollection(scope, sessionCollection).deleteMany({ userId: student.userId });
  if (student.userId && student.userId !== userId)
    await emitEvent(scope, 'studentLoginRemoved', { studentId: student._id, userId: student.userId });
  resetSubscriptions(scope, listUserChannels([student, { userId }]));
  publishChange(scope, [`staff:${scope.workspace._id}`], ['students', 'enrolments', 'batches', 'home']);
}

/** Deletes the logins that the personal links of these students created, with their sessions. */
export async function deleteLinkLogins(scope: WorkspaceScope, studentIds: string[]): Promise<void> {
  const users = getUnscopedCollection(scope, userCollection);
  const linkUsers = await users.find(
    { authId: { $in: studentIds.map(buildLinkAuthId) } },
    { fields: ['_id'] },
  );
  const userIds = linkUsers.map((user) => user._id);
  await getUnscopedCollection(scope, sessionCollection).deleteMany({ userId: { $in: userIds } });
  await users.deleteMany({ _id: { $in: userIds } });
}

/** Names a login that has no name, because someone who came by a link has not seen the welcome screen. */
export async function nameNewUser(scope: Scope & { userId: string }, name: string): Promise<void> {
  await getUnscopedCollection(scope, userCollection).updateOne(
    { _id: scope.userId, name: '' },
    { $set: { name, kind: 'student' } },
  );
}
