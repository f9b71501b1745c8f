import { createAdapter } from '@socket.io/mongo-adapter';
import { SOCKET_PATH } from '@tuition/core/realtime';
import type { ChangeStream, Collection, Db } from 'mongodb';
import { Server } from 'socket.io';
import { defineGlobalCollection } from '../db';
import type { SocketServer } from './types';

const MAX_MESSAGE_BYTES = 64 * 1024;

/** Carries socket events between server processes. */
export const socketEventCollection = defineGlobalCollection('socketEvents', [
  { key: { createdAt: 1 }, expireAfterSeconds: 300 },
]);

/**
 * Returns the event collection with a `watch` that closes the previous change stream. During a failover the
 * adapter opens a new stream while the driver is resuming the old one, and each would deliver every event.
 */
function openEventCollection(database: Db): Collection {
  let changeStream: ChangeStream | undefined;
  // Events are best-effort, so they do not wait for the journal and delay the next commit.
  const collection = database.collection(socketEventCollection.name, { writeConcern: { w: 1 } });
  return Object.assign(collection, {
    watch(...parameters: Parameters<Collection['watch']>) {
      void changeStream?.removeAllListeners('change').close();
      changeStream = database.collection(socketEventCollection.name).watch(...parameters);
      return changeStream;
    },
  });
}

export function createSocketServer(database: Db): SocketServer {
  return new Server({
    path: SOCKET_PATH,
    // Long polling would need sticky sessions. Without a WebSocket the app polls the API.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(openEventCollection(database), { addCreatedAtField: true }),
  });
}
