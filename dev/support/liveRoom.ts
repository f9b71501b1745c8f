import {
  LIVE_NAMESPACE,
  type ChatMessage,
  type LiveAck,
  type LiveRequest,
  type LiveRequestName,
  type LiveResult,
  type LiveSessionParams,
  type RoomCloseReason,
  type RoomView,
} from '@tuition/core/live';
import { SOCKET_PATH } from '@tuition/core/realtime';
import { io, type Socket } from 'socket.io-client';
import type { Classroom } from './classroom';
import type { SignedInUser } from './users';

/** A participant that speaks the room's protocol and records what it receives. It does not rejoin. */
export class RoomParticipant {
  view: RoomView | null = null;
  closeReason: RoomCloseReason | null = null;
  readonly messages: ChatMessage[] = [];
  readonly lostFeedIds: string[] = [];

  constructor(readonly socket: Socket) {
    socket.on('view', (view: RoomView) => (this.view = view));
    socket.on('closed', (reason: RoomCloseReason) => (this.closeReason = reason));
    socket.on('messages', (messages: ChatMessage[]) => this.messages.push(...messages));
    socket.on('mediaLost', (feedId: string) => this.lostFeedIds.push(feedId));
  }

  /** Rejects with an error whose message is the failure's code and message key. */
  async sendRequest<Name extends LiveRequestName>(
    name: Name,
    request: LiveRequest<Name>,
  ): Promise<LiveResult<Name>> {
    const ack: LiveAck<LiveResult<Name>> = await this.socket.emitWithAck<string>(name, request);
    if ('error' in ack) throw new Error(`${ack.error.code} ${ack.error.message.key}`);
    return ack.result;
  }
}

/** Resolves with the first view, and rejects when the server refuses `token`. */
export function connectToRoom(serverUrl: string, token: unknown): Promise<RoomParticipant> {
  const socket = io(`${serverUrl}${LIVE_NAMESPACE}`, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const participant = new RoomParticipant(socket);
  return new Promise((resolve, reject) => {
    socket.once('view', () => resolve(participant));
    socket.once('connect_error', reject);
    socket.once('disconnect', (reason) => reject(new Error(`Disconnected before the first view: ${reason}`)));
  });
}

export async function joinRoom(
  user: SignedInUser & { studentId?: string },
  session: LiveSessionParams,
  serverUrl = user.serverUrl,
): Promise<RoomParticipant> {
  const { token } = await user.api.live.createToken({ ...session, studentId: user.studentId });
  return connectToRoom(serverUrl, token);
}

export async function startLiveClass({
  owner,
  params,
}: Pick<Classroom, 'owner' | 'params'>): Promise<LiveSessionParams> {
  const { id } = await owner.api.live.startClass(params);
  return { workspaceId: params.workspaceId, liveSessionId: id };
}
