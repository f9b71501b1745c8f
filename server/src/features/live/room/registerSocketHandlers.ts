import { setTimeout as sleep } from 'node:timers/promises';
import { KeyedQueue } from '../../../db/KeyedQueue';
import { toApiError } from '../../../errors';
import type { Runtime } from '../../../scope';
import { redeemRoleToken } from '../roleTokens';
import { renewConnections } from './heartbeat';
import { getLiveNamespace, listLocalConnections } from './namespace';
import { HEARTBEAT_INTERVAL_MS } from './presence';
import { RoomConnection } from './RoomConnection';
import { serveConnection } from './serveConnection';
import { syncRoom } from './syncRoom';

/** When a whole batch joins at once, the changes within this interval share one read and one update. */
const MIN_SYNC_INTERVAL_MS = 100;

export function registerSocketHandlers(runtime: Runtime): void {
  const namespace = getLiveNamespace(runtime);
  const syncQueue = new KeyedQueue();
  const queuedRoomIds = new Set<string>();

  /** The next heartbeat repeats whatever failed. */
  function logFailure(error: unknown): void {
    runtime.logger.warn({ err: error }, 'Updating the connections of a live room failed');
  }

  function scheduleSync(liveSessionId: string): void {
    if (queuedRoomIds.has(liveSessionId)) return;
    queuedRoomIds.add(liveSessionId);
    void syncQueue.runTask(liveSessionId, async () => {
      queuedRoomIds.delete(liveSessionId);
      await syncRoom(runtime, liveSessionId).catch(logFailure);
      await sleep(MIN_SYNC_INTERVAL_MS);
    });
  }

  function verifyAccess(participantIds: string[]): void {
    for (const connection of listLocalConnections(runtime)) {
      if (participantIds.includes(connection.claims.participantId))
        connection.verifyAccess().catch(logFailure);
    }
  }

  namespace.use(async (socket, next) => {
    try {
      const admission = await redeemRoleToken(runtime, socket.handshake.auth.token);
      socket.data.connection = new RoomConnection(runtime, socket, admission);
      next();
    } catch (error) {
      next(new Error(toApiError(error).code));
    }
  });
  namespace.on('connection', (socket) => serveConnection(socket.data.connection));
  namespace.on('signal', (signal) => {
    if (signal.type === 'room') scheduleSync(signal.liveSessionId);
    else verifyAccess(signal.participantIds);
  });

  const heartbeatTimer = setInterval(() => {
    renewConnections(runtime).catch(logFailure);
    for (const { claims } of listLocalConnections(runtime)) scheduleSync(claims.liveSessionId);
  }, HEARTBEAT_INTERVAL_MS).unref();
  runtime.sockets.httpServer.once('close', () => clearInterval(heartbeatTimer));
}
