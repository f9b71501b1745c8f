import { DAY_MS } from '@tuition/core/common';
import { createId } from '../db';
import { createError } from '../errors';
import type { AccountScope, Scope } from '../scope';
import { getUnscopedCollection } from './crossWorkspace';
import { sessionCollection, type SessionDocument } from './store';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
const TOKEN_PURPOSE = 'session';

export function createSignedOutError() {
  return createError('UNAUTHORIZED', 'errors.signedOut');
}

export async function createSession(
  scope: Scope,
  userId: string,
  { isRestricted = false } = {},
): Promise<SessionDocument> {
  const expiresAt = new Date(scope.now.getTime() + SESSION_LIFETIME_MS);
  const session = { _id: createId(), userId, isRestricted, createdAt: scope.now, expiresAt };
  await getUnscopedCollection(scope, sessionCollection).insertOne(session);
  return session;
}

export function signSessionToken(scope: Scope, session: SessionDocument): Promise<string> {
  return scope.runtime.tokens.signToken(
    TOKEN_PURPOSE,
    { sub: session.userId, jti: session._id },
    session.expiresAt,
  );
}

/** Checks the signature, expiry and rate. The caller must still check that the session is not revoked. */
export async function verifySessionToken(scope: Scope, token: string | undefined): Promise<AccountScope> {
  const claims =
    token &&
    (await scope.runtime.tokens.verifyToken<{ sub: string; jti: string }>(TOKEN_PURPOSE, token, scope.now));
  if (!claims) throw createSignedOutError();
  await scope.runtime.requestLimiter.consume(claims.jti).catch(() => {
    throw createError('TOO_MANY_REQUESTS', 'errors.tooManyRequests', { count: 1 });
  });
  return { ...scope, userId: claims.sub, sessionId: claims.jti };
}
