/**
 * The state of a room is in MongoDB, because its participants may be connected to different processes.
 * After a change, a signal makes every process read the room again and update the sockets that it holds.
 */
import { LIVE_NAMESPACE, type LiveServerEvents } from '@tuition/core/live';
import type { Namespace, Server } from 'socket.io';
import type { Runtime, Scope } from '../../../scope';
import { runAfterCommit } from '../../../writes';
import type { ClientEvents, RoomConnection, SocketData } from './RoomConnection';

type Signal = { type: 'room'; liveSessionId: string } | { type: 'access'; participantIds: string[] };
type LiveNamespace = Namespace<
  ClientEvents,
  LiveServerEvents,
  { signal: (signal: Signal) => void },
  SocketData
>;

export function getLiveNamespace(runtime: Runtime): LiveNamespace {
  // socket.io gives every namespace the event types of the main one.
  return (runtime.sockets as unknown as Server).of(LIVE_NAMESPACE);
}

/** The connections that this process holds and whose arrival is stored. */
export function listLocalConnections(runtime: Runtime): RoomConnection[] {
  return [...getLiveNamespace(runtime).sockets.values()]
    .map((socket) => socket.data.connection)
    .filter((connection) => connection.hasArrived);
}

function publishSignal(scope: Scope, signal: Signal): void {
  runAfterCommit(scope, () => {
    const namespace = getLiveNamespace(scope.runtime);
    namespace.serverSideEmit('signal', signal);
    // `serverSideEmit` reaches only the other processes.
    for (const listener of namespace.listeners('signal')) listener(signal);
  });
}

export function signalRoomChange(scope: Scope, liveSessionId: string): void {
  publishSignal(scope, { type: 'room', liveSessionId });
}

/** Makes every process check again whether these people may stay in the rooms that they are in. */
export function signalAccessChange(scope: Scope, participantIds: string[]): void {
  publishSignal(scope, { type: 'access', participantIds });
}
