import { describeIssues } from '@tuition/core/common';
import {
  liveRequestSchemas,
  type LiveRequest,
  type LiveRequestName,
  type LiveResult,
} from '@tuition/core/live';
import { createError, createForbiddenError } from '../../../errors';
import type { WorkspaceScope } from '../../../scope';
import { createNotAvailableError } from '../roleTokens';
import { sendMessage } from './chat';
import { lowerHand, muteAll, removeParticipant, setHandRaised, setPermissions } from './moderation';
import type { RoomConnection } from './RoomConnection';
import {
  describeFeed,
  getIceServers,
  publishFeed,
  setVideoQuality,
  startSubscription,
  subscribeToFeed,
  unpublishFeed,
} from './signalling';

type Handler<Request, Result> = (
  scope: WorkspaceScope,
  connection: RoomConnection,
  request: Request,
) => Promise<Result>;

function requireHost<Request>(handler: Handler<Request, void>): Handler<Request, void> {
  return async (scope, connection, request) => {
    if (connection.claims.role !== 'host' || !(await connection.verifyAccess())) throw createForbiddenError();
    await handler(scope, connection, request);
  };
}

const handlers: { [Name in LiveRequestName]: Handler<LiveRequest<Name>, LiveResult<Name>> } = {
  getIceServers,
  publishFeed,
  describeFeed,
  unpublishFeed,
  subscribeToFeed,
  startSubscription,
  setVideoQuality,
  setHandRaised,
  sendMessage,
  setPermissions: requireHost(setPermissions),
  lowerHand: requireHost(lowerHand),
  muteAll: requireHost(muteAll),
  removeParticipant: requireHost(removeParticipant),
};

export async function handleRequest<Name extends LiveRequestName>(
  connection: RoomConnection,
  name: Name,
  payload: unknown,
): Promise<LiveResult<Name>> {
  if (connection.socket.disconnected) throw createNotAvailableError();
  const parsed = liveRequestSchemas[name].safeParse(payload);
  if (!parsed.success) {
    const [message] = Object.values(describeIssues(parsed.error.issues));
    throw createError('BAD_REQUEST', message?.key ?? 'errors.badRequest', message?.params);
  }
  return handlers[name](connection.createScope(), connection, parsed.data as LiveRequest<Name>);
}
