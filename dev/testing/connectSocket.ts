import { SOCKET_PATH } from '@tuition/core/realtime';
import { io, type Socket } from 'socket.io-client';

/** Resolves once connected, and rejects when the server refuses the handshake. It does not reconnect. */
export function connectSocket(url: string, auth: { token: string }): Promise<Socket> {
  const socket = io(url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth,
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
