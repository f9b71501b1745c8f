import { randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@tuition/core/auth';
import { DAY_MS } from '@tuition/core/common';
import { buildPersonalLinkUrl, PERSONAL_LINK_LIFETIME_DAYS } from '@tuition/core/students';
import { getCollection, sessionCollection, userCollection, type SessionDocument } from '../../access';
import { createWorkspaceScope, findWithWorkspace, getUnscopedCollection } from '../../access/crossWorkspace';
import { createSession, signSessionToken } from '../../access/sessions';
import { createId } from '../../db';
import { createError } from '../../errors';
import type { AccountScope, Scope, WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { recordActivity } from '../activity';
import { studentCollection, type StudentDocument } from './store';
import { buildLinkAuthId, nameNewUser, setStudentLogin } from './studentLogin';

const TOKEN_BYTE_COUNT = 18;

function hashToken(scope: Scope, token: string): string {
  return scope.runtime.tokens.hashSecret('personal-link', token);
}

function createLinkEndedError() {
  return createError('GONE', 'students.link.ended');
}

/** Replaces the student's personal link. Only the token's hash is stored, so the URL is returned once. */
export async function createPersonalLink(scope: WorkspaceScope, studentId: string) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const expiresAt = new Date(scope.now.getTime() + PERSONAL_LINK_LIFETIME_DAYS * DAY_MS);
  const students = getCollection(scope, studentCollection);
  const { matchedCount } = await students.updateOne(
    { _id: studentId, $or: [{ userId: null }, { hasLinkLogin: true }] },
    { $set: { personalLink: { tokenHash: hashToken(scope, token), expiresAt, redemption: null } } },
  );
  if (matchedCount === 0) {
    await students.findOneOrThrow({ _id: studentId }, { fields: ['_id'] });
    throw createError('CONFLICT', 'students.link.alreadyConnected');
  }
  return { url: buildPersonalLinkUrl(scope.runtime.settings.publicUrl, token), expiresAt };
}

/** Throws a 410 error unless `token` belongs to an unexpired link. The link may have been redeemed. */
async function loadPersonalLink(scope: Scope, token: string) {
  const [student] = await findWithWorkspace(scope, studentCollection, {
    'personalLink.tokenHash': hashToken(scope, token),
  });
  if (!student?.personalLink || student.personalLink.expiresAt <= scope.now) throw createLinkEndedError();
  return {
    student,
    link: student.personalLink,
    workspaceScope: createWorkspaceScope(scope, student.workspace),
  };
}

export async function previewPersonalLink(scope: Scope, token: string) {
  const { student, link, workspaceScope } = await loadPersonalLink(scope, token);
  if (link.redemption) throw createLinkEndedError();
  return { studentName: student.name, workspaceName: workspaceScope.workspace.name };
}

/** Connects the link's student to the caller's login. */
export async function claimPersonalLink(scope: AccountScope, token: string): Promise<void> {
  const { student, link, workspaceScope } = await loadPersonalLink(scope, token);
  if (link.redemption) throw createLinkEndedError();
  await setStudentLogin(workspaceScope, student, scope.userId);
  await nameNewUser(scope, student.name);
  await recordActivity(workspaceScope, [
    { category: 'students', studentId: student._id, message: { key: 'students.activity.connected' } },
  ]);
}

/** The login has no email and is connected to no other student, so its session reaches one record. */
async function findOrCreateLinkUser(scope: Scope, student: StudentDocument): Promise<string> {
  const users = getUnscopedCollection(scope, userCollection);
  const authId = buildLinkAuthId(student._id);
  const existingUser = await users.findOne({ authId }, { fields: ['_id'] });
  if (existingUser) return existingUser._id;
  const _id = createId();
  await users.insertOne({
    _id,
    authId,
    email: null,
    name: student.name,
    kind: 'student',
    createdAt: scope.now,
  });
  return _id;
}

async function redeemPersonalLink(
  scope: Scope,
  token: string,
  requestKeyHash: string,
): Promise<SessionDocument | null> {
  const { student, link, workspaceScope } = await loadPersonalLink(scope, token);
  if (link.redemption) {
    if (link.redemption.requestKeyHash !== requestKeyHash) return null;
    return getUnscopedCollection(scope, sessionCollection).findOne({ _id: link.redemption.sessionId });
  }
  const userId = await findOrCreateLinkUser(scope, student);
  await setStudentLogin(workspaceScope, student, userId, { hasLinkLogin: true });
  const session = await createSession(scope, userId, { isRestricted: true });
  await getCollection(workspaceScope, studentCollection).updateOne(
    { _id: student._id },
    { $set: { personalLink: { ...link, redemption: { requestKeyHash, sessionId: session._id } } } },
  );
  await recordActivity({ ...workspaceScope, userId }, [
    { category: 'students', studentId: student._id, message: { key: 'students.activity.signedIn' } },
  ]);
  return session;
}

export async function signInByPersonalLink(
  scope: Scope,
  token: string,
  idempotencyKey: string | undefined,
): Promise<Session> {
  const requestKeyHash = scope.runtime.tokens.hashSecret(
    'personal-link-request',
    idempotencyKey || randomUUID(),
  );
  const session = await runTransaction(scope, (transactionScope) =>
    redeemPersonalLink(transactionScope, token, requestKeyHash),
  );
  if (!session) throw createLinkEndedError();
  return { token: await signSessionToken(scope, session), userId: session.userId };
}
