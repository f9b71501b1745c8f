import { userCollection, type UserDocument } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createSession, signSessionToken } from '../../access/sessions';
import { createError, createNotFoundError } from '../../errors';
import type { GoogleAccount } from '../../ports/GoogleIdentity';
import type { Scope } from '../../scope';
import { runTransaction } from '../../writes';
import { findOrCreateUserByEmail } from './findOrCreateUser';

const MAX_NAME_LENGTH = 80;

export async function verifyGoogleToken({ runtime, now }: Scope, idToken: string): Promise<GoogleAccount> {
  const { googleIdentity } = runtime.services;
  if (!googleIdentity) throw createNotFoundError();
  const account = await googleIdentity.verifyIdToken(idToken, now).catch((error: unknown) => {
    runtime.logger.warn({ err: error }, 'Google key set request failed');
    throw createError('BAD_GATEWAY', 'auth.unavailable');
  });
  if (!account) throw createError('BAD_REQUEST', 'auth.googleFailed');
  return account;
}

/** Google vouches only for mailboxes that it hosts. Any other address may have changed hands since it was verified. */
function isEmailHostedByGoogle({ email, isEmailVerified, hostedDomain }: GoogleAccount): boolean {
  return isEmailVerified && (email.endsWith('@gmail.com') || hostedDomain !== null);
}

/** The caller must have proven that they own `user`. */
export async function linkGoogleAccount(
  scope: Scope,
  user: UserDocument,
  account: GoogleAccount,
): Promise<void> {
  const users = getUnscopedCollection(scope, userCollection);
  if (await users.findOne({ googleSubject: account.subject }, { fields: ['_id'] })) return;
  const name = user.name || account.name.trim().slice(0, MAX_NAME_LENGTH);
  await users.updateOne({ _id: user._id }, { $set: { googleSubject: account.subject, name } });
}

/** Returns null when the emailed code must first prove the address. */
async function findOrCreateGoogleUser(scope: Scope, account: GoogleAccount): Promise<UserDocument | null> {
  const linkedUser = await getUnscopedCollection(scope, userCollection).findOne({
    googleSubject: account.subject,
  });
  if (linkedUser) return linkedUser;
  if (!isEmailHostedByGoogle(account)) return null;
  const user = await findOrCreateUserByEmail(scope, account.email, `google:${account.subject}`);
  if (user.googleSubject) return null;
  await linkGoogleAccount(scope, user, account);
  return user;
}

export async function signInWithGoogle(scope: Scope, idToken: string) {
  const account = await verifyGoogleToken(scope, idToken);
  const session = await runTransaction(scope, async (transactionScope) => {
    const user = await findOrCreateGoogleUser(transactionScope, account);
    return user && createSession(transactionScope, user._id);
  });
  return {
    email: account.email,
    session: session && { token: await signSessionToken(scope, session), userId: session.userId },
  };
}
