import type { ResourceName } from '@tuition/core/realtime';
import { sumBy } from 'es-toolkit';
import type { Channel, SocketServer } from './types';

/** Up to this many apps may refetch at the same moment. */
export const MAX_SIMULTANEOUS_REFETCHES = 100;
/** Above that, their refetches are spread to reach a server process at 200 apps a second. */
const SPREAD_MS_PER_SOCKET = 5;

export function emitChange(sockets: SocketServer, channels: Channel[], resources: ResourceName[]): void {
  // This process's own sockets stand for each process's share of the load, and cost nothing to count.
  const socketCount = sumBy(channels, (channel) => sockets.sockets.adapter.rooms.get(channel)?.size ?? 0);
  if (socketCount <= MAX_SIMULTANEOUS_REFETCHES) sockets.to(channels).emit('changed', resources);
  else sockets.to(channels).emit('changedInBulk', resources, socketCount * SPREAD_MS_PER_SOCKET);
}
