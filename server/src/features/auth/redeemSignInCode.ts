import { randomUUID } from 'node:crypto';
import type { Session } from '@tuition/core/auth';
import type { ApiInputs } from '@tuition/core/contract';
import { sessionCollection, type SessionDocument } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createSession, signSessionToken } from '../../access/sessions';
import { createFieldError } from '../../errors';
import type { Scope } from '../../scope';
import { runTransaction } from '../../writes';
import { hashSignInCode } from './codeHashes';
import { findOrCreateUserByEmail } from './findOrCreateUser';
import { linkGoogleAccount, verifyGoogleToken } from './googleSignIn';
import { signInCodeCollection } from './store';

const MAX_ATTEMPTS = 5;

export async function redeemSignInCode(
  scope: Scope,
  { email, code, googleIdToken }: ApiInputs['auth']['verifyCode'],
  idempotencyKey: string | undefined,
): Promise<Session> {
  const { emailHash, codeHash } = hashSignInCode(scope, email, code);
  // The attempt is counted outside the transaction, so that a wrong guess is not rolled back.
  const attemptedCode = await getUnscopedCollection(scope, signInCodeCollection).findOneAndUpdate(
    { _id: emailHash, expiresAt: { $gt: scope.now }, attemptCount: { $lt: MAX_ATTEMPTS } },
    { $inc: { attemptCount: 1 } },
    { isDurable: false },
  );
  if (!attemptedCode) throw createFieldError('code', 'auth.expiredCode');
  if (attemptedCode.codeHash !== codeHash) throw createFieldError('code', 'auth.wrongCode');

  const googleAccount = googleIdToken ? await verifyGoogleToken(scope, googleIdToken) : null;
  const requestKeyHash = scope.runtime.tokens.hashSecret('sign-in-request', idempotencyKey || randomUUID());
  const session = await runTransaction(scope, async (transactionScope): Promise<SessionDocument | null> => {
    const codes = getUnscopedCollection(transactionScope, signInCodeCollection);
    const storedCode = await codes.findOne({ _id: emailHash, codeHash });
    if (!storedCode) return null;
    if (storedCode.redemption) {
      if (storedCode.redemption.requestKeyHash !== requestKeyHash) return null;
      return getUnscopedCollection(transactionScope, sessionCollection).findOne({
        _id: storedCode.redemption.sessionId,
      });
    }
    const user = await findOrCreateUserByEmail(transactionScope, email);
    if (googleAccount?.email === email) await linkGoogleAccount(transactionScope, user, googleAccount);
    const newSession = await createSession(transactionScope, user._id);
    await codes.updateOne(
      { _id: emailHash },
      { $set: { redemption: { requestKeyHash, sessionId: newSession._id } } },
    );
    return newSession;
  });
  if (!session) throw createFieldError('code', 'auth.expiredCode');
  return { token: await signSessionToken(scope, session), userId: session.userId };
}
