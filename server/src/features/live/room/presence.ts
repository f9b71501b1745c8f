import type { Filter } from 'mongodb';
import { getCollection } from '../../../access';
import { createId } from '../../../db';
import type { WorkspaceScope } from '../../../scope';
import { liveSessionCollection, participantCollection, type ParticipantDocument } from '../store';
import { signalRoomChange } from './namespace';
import type { RoomConnection } from './RoomConnection';

export const HEARTBEAT_INTERVAL_MS = 10_000;
/** Presence that is not renewed for this long belonged to a process that has stopped. */
const PRESENCE_LIFETIME_MS = 3 * HEARTBEAT_INTERVAL_MS;

export const NO_FEED = { feed: null, feedContent: null };
const DISCONNECTED = { ...NO_FEED, connectionId: null };

/** An update stage that adds the time from `seenAt` to `until` to the attendance. */
function buildAttendanceStage(until: Date) {
  const attendedMs = { $max: [0, { $add: ['$attendedMs', { $subtract: [until, '$seenAt'] }] }] };
  return { $set: { attendedMs, seenAt: until } };
}

async function recordHostPresence(scope: WorkspaceScope, connections: RoomConnection[]): Promise<void> {
  const host = connections.find(({ claims }) => claims.role === 'host');
  if (!host) return;
  await getCollection(scope, liveSessionCollection).updateOne(
    { _id: host.claims.liveSessionId, state: 'live' },
    { $max: { hostSeenAt: scope.now } },
  );
}

/** A person who rejoins keeps their permissions, their raised hand and their attendance. */
export async function recordArrival(scope: WorkspaceScope, connection: RoomConnection): Promise<void> {
  const { liveSessionId, participantId, isStudent, role } = connection.claims;
  const session = await getCollection(scope, liveSessionCollection).findOneOrThrow({ _id: liveSessionId });
  const isHost = role === 'host';
  await getCollection(scope, participantCollection).updateOne(
    { liveSessionId, participantId },
    {
      $set: {
        ...NO_FEED,
        ...(isHost && { canSpeak: true, canShowVideo: true }),
        role,
        connectionId: connection.socket.id,
        seenAt: scope.now,
      },
      $setOnInsert: {
        ...(!isHost && session.guestPermissions),
        _id: createId(),
        isStudent,
        handRaisedAt: null,
        isRemoved: false,
        joinedAt: scope.now,
        attendedMs: 0,
      },
    },
    { upsert: true },
  );
  await recordHostPresence(scope, [connection]);
  connection.hasArrived = true;
  signalRoomChange(scope, liveSessionId);
}

/** `connections` are this process's connections to the room `liveSessionId`. */
export async function renewPresence(
  scope: WorkspaceScope,
  liveSessionId: string,
  connections: RoomConnection[],
): Promise<void> {
  await getCollection(scope, participantCollection).updateMany(
    { liveSessionId, connectionId: { $in: connections.map(({ socket }) => socket.id) } },
    [buildAttendanceStage(scope.now)],
  );
  await recordHostPresence(scope, connections);
}

export async function recordDepartures(
  scope: WorkspaceScope,
  filter: Filter<ParticipantDocument>,
  leftAt: Date,
): Promise<void> {
  await getCollection(scope, participantCollection).updateMany(filter, [
    buildAttendanceStage(leftAt),
    { $set: DISCONNECTED },
  ]);
}

export async function recordDisconnection(scope: WorkspaceScope, connection: RoomConnection): Promise<void> {
  await recordHostPresence(scope, [connection]);
  await recordDepartures(scope, connection.participantFilter, scope.now);
  signalRoomChange(scope, connection.claims.liveSessionId);
}

export async function expireLapsedPresence(scope: WorkspaceScope, liveSessionId: string): Promise<void> {
  const oldestValidAt = new Date(scope.now.getTime() - PRESENCE_LIFETIME_MS);
  const { modifiedCount } = await getCollection(scope, participantCollection).updateMany(
    { liveSessionId, connectionId: { $ne: null }, seenAt: { $lt: oldestValidAt } },
    { $set: DISCONNECTED },
  );
  if (modifiedCount > 0) signalRoomChange(scope, liveSessionId);
}
