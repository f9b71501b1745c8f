import { ORPCError } from '@orpc/client';
import { STATUS_BY_ERROR_CODE } from '@tuition/core/common';
import {
  LIVE_END_REASONS,
  LIVE_NAMESPACE,
  type LiveAck,
  type LiveRequest,
  type LiveRequestName,
  type LiveResult,
  type LiveServerEvents,
  type RoomCloseReason,
} from '@tuition/core/live';
import { SOCKET_PATH } from '@tuition/core/realtime';
import { io, type Socket } from 'socket.io-client';
import { getErrorMessage, hasErrorCode, NetworkError } from '../../../api/errors';

const REQUEST_TIMEOUT_MS = 15_000;
const MIN_REJOIN_DELAY_MS = 500;
const MAX_REJOIN_DELAY_MS = 5_000;
const REFUSAL_CODES = ['BAD_REQUEST', 'UNAUTHORIZED', 'FORBIDDEN', 'NOT_FOUND'] as const;

export interface RoomAddress {
  serverUrl: string;
  fetchToken: () => Promise<string>;
}

type RoomListeners = LiveServerEvents & { disconnected: () => void };

/** Returns undefined when asking for a token again may succeed. */
function getRefusalReason(error: unknown): RoomCloseReason | undefined {
  if (hasErrorCode(error, ...REFUSAL_CODES)) return 'notAvailable';
  return LIVE_END_REASONS.find((reason) => getErrorMessage(error).key === `live.closed.${reason}`);
}

/** The signalling connection. After a drop it rejoins with a new role token, until it is refused or closed. */
export class RoomSocket {
  private socket: Socket | null = null;
  private rejoinTimer: ReturnType<typeof setTimeout> | undefined;
  private rejoinDelayMs = MIN_REJOIN_DELAY_MS;

  constructor(
    private readonly address: RoomAddress,
    private readonly listeners: RoomListeners,
  ) {}

  async connect(): Promise<void> {
    const socket = this.createSocket();
    this.socket = socket;
    try {
      socket.auth = { token: await this.address.fetchToken() };
      if (this.socket === socket) socket.connect();
    } catch (error) {
      if (this.socket !== socket) return;
      const reason = getRefusalReason(error);
      if (reason) this.listeners.closed(reason);
      else this.scheduleRejoin();
    }
  }

  disconnect(): void {
    clearTimeout(this.rejoinTimer);
    this.socket?.removeAllListeners().disconnect();
    this.socket = null;
  }

  async sendRequest<Name extends LiveRequestName>(
    name: Name,
    request: LiveRequest<Name>,
  ): Promise<LiveResult<Name>> {
    const { socket } = this;
    if (!socket?.connected) throw new NetworkError();
    const ack: LiveAck<LiveResult<Name>> = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(name, request)
      .catch(() => {
        // After a change of network the socket looks open until its ping times out, which takes 45 s.
        if (this.socket === socket) this.scheduleRejoin();
        throw new NetworkError();
      });
    if (!('error' in ack)) return ack.result;
    const { code, message } = ack.error;
    throw new ORPCError(code, { status: STATUS_BY_ERROR_CODE[code], data: { message } });
  }

  private createSocket(): Socket {
    const socket = io(`${this.address.serverUrl}${LIVE_NAMESPACE}`, {
      path: SOCKET_PATH,
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    for (const name of ['view', 'messages', 'mediaLost', 'closed'] as const)
      socket.on(name, this.listeners[name]);
    socket.once('view', () => {
      this.rejoinDelayMs = MIN_REJOIN_DELAY_MS;
    });
    socket.on('disconnect', () => this.scheduleRejoin());
    socket.on('connect_error', ({ message }) => {
      if (REFUSAL_CODES.some((code) => code === message)) this.listeners.closed('notAvailable');
      else this.scheduleRejoin();
    });
    return socket;
  }

  private scheduleRejoin(): void {
    this.disconnect();
    this.listeners.disconnected();
    this.rejoinTimer = setTimeout(() => void this.connect(), this.rejoinDelayMs);
    this.rejoinDelayMs = Math.min(this.rejoinDelayMs * 2, MAX_REJOIN_DELAY_MS);
  }
}
