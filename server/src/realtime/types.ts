import type { ResourceName, ServerEvents } from '@tuition/core/realtime';
import type { Server } from 'socket.io';

/**
 * The server subscribes a socket to every channel that its login may hear. A client cannot ask for one.
 * - `user:{userId}`, `session:{sessionId}`: one login, or one device.
 * - `student:{studentId}`: the login that is linked to that Student.
 * - `students:{workspaceId}`: the active students of every batch.
 * - `staff:{workspaceId}`: every member of the workspace.
 * - `batch:{batchId}`: the batch's active students, and the staff who reach it.
 * - `doubt:{batchId}`: the batch's active students, and the staff who answer its doubts.
 */
export type Channel =
  `${'user' | 'session' | 'student' | 'students' | 'staff' | 'batch' | 'doubt'}:${string}`;

export type ChannelEvent =
  | { type: 'change'; channels: Channel[]; resources: ResourceName[] }
  | { type: 'reset'; channels: Channel[] };

export type SocketServer = Server<
  Record<string, never>,
  ServerEvents,
  { channelEvents: (events: ChannelEvent[]) => void },
  { channels: Channel[] }
>;
