import { MINUTE_MS } from '@tuition/core/common';
import type { LiveRole } from '@tuition/core/live';
import { getCollection } from '../../access';
import { createScope } from '../../access/crossWorkspace';
import { authorizeCaller } from '../../access/guard';
import { createError } from '../../errors';
import type { CallerScope, Runtime } from '../../scope';
import { getCallerRole } from './admission';
import { liveSessionCollection, participantCollection } from './store';

const TOKEN_PURPOSE = 'live-room';
/** A token only opens the socket. The app asks for a new one each time it reconnects. */
const TOKEN_LIFETIME_MS = 2 * MINUTE_MS;

export type RoleClaims = {
  userId: string;
  /** The sign-in session. Revoking it also ends access to the room. */
  sessionId: string;
  workspaceId: string;
  liveSessionId: string;
  participantId: string;
  isStudent: boolean;
  role: LiveRole;
};

export function createNotAvailableError() {
  return createError('FORBIDDEN', 'live.notAvailable');
}

async function admitParticipant(
  scope: CallerScope,
  {
    liveSessionId,
    participantId,
    isStudent,
  }: Pick<RoleClaims, 'liveSessionId' | 'participantId' | 'isStudent'>,
) {
  const [session, removal] = await Promise.all([
    getCollection(scope, liveSessionCollection).findOneOrThrow({ _id: liveSessionId }),
    getCollection(scope, participantCollection).findOne({ liveSessionId, participantId, isRemoved: true }),
  ]);
  const role = getCallerRole(scope, session, isStudent);
  if (!role || removal) throw createNotAvailableError();
  if (session.endReason) throw createError('GONE', `live.closed.${session.endReason}`);
  return { session, role };
}

export async function createRoleToken(
  scope: CallerScope,
  liveSessionId: string,
  studentId: string | undefined,
): Promise<string> {
  const { userId, sessionId, workspace } = scope;
  const identity = { liveSessionId, participantId: studentId ?? userId, isStudent: studentId !== undefined };
  const { role } = await admitParticipant(scope, identity);
  const claims: RoleClaims = { ...identity, userId, sessionId, workspaceId: workspace._id, role };
  const expiresAt = new Date(scope.now.getTime() + TOKEN_LIFETIME_MS);
  return scope.runtime.tokens.signToken(TOKEN_PURPOSE, claims, expiresAt);
}

/** Runs the access guard for the holder of `claims`, so that the token alone never grants anything. */
export function authorizeClaims(runtime: Runtime, claims: RoleClaims): Promise<CallerScope> {
  const { userId, sessionId, workspaceId, isStudent, participantId } = claims;
  return authorizeCaller(
    { ...createScope(runtime), userId, sessionId },
    { staff: 'workspace.view', student: 'linked' },
    { workspaceId, studentId: isStudent ? participantId : null },
  );
}

export async function redeemRoleToken(runtime: Runtime, token: unknown) {
  const now = runtime.services.clock.now();
  const claims =
    typeof token === 'string' && (await runtime.tokens.verifyToken<RoleClaims>(TOKEN_PURPOSE, token, now));
  if (!claims) throw createNotAvailableError();
  const scope = await authorizeClaims(runtime, claims);
  const { session, role } = await admitParticipant(scope, claims);
  if (role !== claims.role) throw createNotAvailableError();
  return { claims, session, workspace: scope.workspace };
}
