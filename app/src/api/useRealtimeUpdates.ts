import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { SOCKET_PATH, type ResourceName, type ServerEvents } from '@tuition/core/realtime';
import { useEffect } from 'react';
import { io, type Socket } from 'socket.io-client';
import { refreshQueries } from './refreshQueries';

const POLL_INTERVAL_MS = 30_000;

function startRealtimeUpdates(queryClient: QueryClient, serverUrl: string, token: string): () => void {
  const socket: Socket<ServerEvents> = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });

  function refreshResources(resources: ResourceName[]) {
    for (const resource of resources) void refreshQueries(queryClient, resource);
  }

  // Events that were sent while the socket was down are lost, so every connection refreshes the screen.
  socket.on('connect', () => void refreshQueries(queryClient));
  socket.on('changed', refreshResources);
  socket.on('changedInBulk', (resources, spreadMs) => {
    setTimeout(() => {
      if (socket.connected) refreshResources(resources);
    }, Math.random() * spreadMs);
  });
  // The server disconnects a socket when its access changes. socket.io does not reconnect after that by itself.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  // A refused handshake may mean a revoked session. The refetch then gets 401, which signs the user out.
  socket.on('connect_error', () => {
    if (!socket.active) void refreshQueries(queryClient);
  });

  const pollTimer = setInterval(() => {
    if (socket.connected || !focusManager.isFocused()) return;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    socket.connect();
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    socket.disconnect();
  };
}

/** Keeps the focused screen current: by socket events, or by polling while the socket is down. */
export function useRealtimeUpdates(serverUrl: string, token: string): void {
  const queryClient = useQueryClient();
  useEffect(() => startRealtimeUpdates(queryClient, serverUrl, token), [queryClient, serverUrl, token]);
}
