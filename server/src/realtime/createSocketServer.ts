import { createAdapter } from '@socket.io/mongo-adapter';
import { SOCKET_PATH } from '@tuition/core/realtime';
import type { Db } from 'mongodb';
import { Server } from 'socket.io';
import { defineGlobalCollection } from '../db';
import type { SocketServer } from './types';

const MAX_MESSAGE_BYTES = 64 * 1024;

/** Carries socket events between server processes. */
export const socketEventCollection = defineGlobalCollection('socketEvents', [
  { key: { createdAt: 1 }, expireAfterSeconds: 300 },
]);

export function createSocketServer(database: Db): SocketServer {
  return new Server({
    path: SOCKET_PATH,
    // Long polling would need sticky sessions. Without a WebSocket the app polls the API.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(database.collection(socketEventCollection.name), { addCreatedAtField: true }),
  });
}
