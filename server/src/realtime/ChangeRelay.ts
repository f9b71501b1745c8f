import type { ResourceName } from '@tuition/core/realtime';
import { sumBy } from 'es-toolkit';
import type { Channel, ChannelEvent, SocketServer } from './types';

/** Up to this many apps may refetch at the same moment. */
export const MAX_SIMULTANEOUS_REFETCHES = 100;
/** Above that, their refetches are spread to reach a server process at 200 apps a second. */
const SPREAD_MS_PER_SOCKET = 5;
const FLUSH_DELAY_MS = 50;

function emitChange(sockets: SocketServer, channels: Channel[], resources: ResourceName[]): void {
  const socketCount = sumBy(channels, (channel) => sockets.sockets.adapter.rooms.get(channel)?.size ?? 0);
  if (socketCount === 0) return;
  const listeners = sockets.local.to(channels);
  if (socketCount <= MAX_SIMULTANEOUS_REFETCHES) listeners.emit('changed', resources);
  else listeners.emit('changedInBulk', resources, socketCount * SPREAD_MS_PER_SOCKET);
}

/**
 * Applies events to the sockets of every server process. A message between processes is a database write,
 * so the events of `FLUSH_DELAY_MS` share one.
 */
export class ChangeRelay {
  private pendingEvents: ChannelEvent[] = [];

  constructor(private readonly sockets: SocketServer) {
    sockets.sockets.on('channelEvents', (events) => {
      for (const event of events) this.applyEvent(event);
    });
  }

  private applyEvent(event: ChannelEvent): void {
    if (event.type === 'reset') this.sockets.local.in(event.channels).disconnectSockets();
    // Deferred, so that the response to a write does not wait for thousands of sockets.
    else setImmediate(emitChange, this.sockets, event.channels, event.resources);
  }

  publishEvent(event: ChannelEvent): void {
    // socket.io treats an empty list of rooms as "everyone".
    if (event.channels.length === 0) return;
    this.applyEvent(event);
    if (this.pendingEvents.length === 0) setTimeout(() => this.flushEvents(), FLUSH_DELAY_MS);
    this.pendingEvents.push(event);
  }

  /** Sends the pending events to the other processes. */
  flushEvents(): void {
    if (this.pendingEvents.length === 0) return;
    this.sockets.serverSideEmit('channelEvents', this.pendingEvents);
    this.pendingEvents = [];
  }
}
