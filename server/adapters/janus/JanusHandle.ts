import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import * as z from 'zod';

const REQUEST_TIMEOUT_MS = 5_000;
/** Janus ends a session after 60 s without a request. */
const KEEPALIVE_INTERVAL_MS = 20_000;

const messageSchema = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  data: z.object({ id: z.number() }).optional(),
  error: z.object({ code: z.number(), reason: z.string() }).optional(),
  jsep: z.object({ sdp: z.string() }).optional(),
  plugindata: z
    .object({ data: z.looseObject({ error_code: z.number().optional(), error: z.string().optional() }) })
    .optional(),
});
type JanusMessage = z.infer<typeof messageSchema>;

export class JanusError extends Error {
  constructor(
    readonly code: number,
    reason = '',
  ) {
    super(`Janus error ${code}: ${reason}`);
  }
}

export interface JanusAddress {
  url: string;
  apiSecret: string;
}

/**
 * One VideoRoom handle, with its own session and WebSocket. Janus destroys a session when its WebSocket
 * closes, so closing the handle, or the death of this process, always ends its peer connection.
 */
export class JanusHandle {
  private readonly pendingRequests = new Map<string, (outcome: JanusMessage | Error) => void>();
  private readonly socket: WebSocket;
  private sessionId?: number;
  private handleId?: number;
  private keepaliveTimer?: NodeJS.Timeout;
  private onLost?: () => void;

  private constructor(private readonly address: JanusAddress) {
    this.socket = new WebSocket(address.url, 'janus-protocol', { handshakeTimeout: REQUEST_TIMEOUT_MS });
    this.socket.on('message', (data: Buffer) => this.receiveMessage(data.toString()));
    this.socket.on('error', () => this.reportLoss());
    this.socket.on('close', () => this.reportLoss());
  }

  /** Opens a handle and passes it to `setUp`. The handle is closed when either step fails. */
  static async open<Result>(
    address: JanusAddress,
    setUp: (handle: JanusHandle) => Promise<Result>,
  ): Promise<Result> {
    const handle = new JanusHandle(address);
    try {
      await handle.attachPlugin();
      return await setUp(handle);
    } catch (error) {
      handle.close();
      throw error;
    }
  }

  /** `listener` is called once, when Janus hangs up or stops answering before `close`. */
  setLossListener(listener: () => void): void {
    this.onLost = listener;
  }

  async sendMessage(body: object, jsep?: { type: 'offer' | 'answer'; sdp: string }) {
    const response = await this.sendRequest({ janus: 'message', handle_id: this.handleId, body, jsep });
    const data = response.plugindata?.data;
    if (data?.error_code) throw new JanusError(data.error_code, data.error);
    return { ...data, sdp: response.jsep?.sdp };
  }

  close(): void {
    this.onLost = undefined;
    clearInterval(this.keepaliveTimer);
    for (const settle of this.pendingRequests.values()) settle(new Error('The connection to Janus closed'));
    this.socket.terminate();
  }

  private async attachPlugin(): Promise<void> {
    await once(this.socket, 'open');
    this.sessionId = (await this.sendRequest({ janus: 'create' })).data?.id;
    this.handleId = (await this.sendRequest({ janus: 'attach', plugin: 'janus.plugin.videoroom' })).data?.id;
    this.keepaliveTimer = setInterval(() => {
      this.sendRequest({ janus: 'keepalive' }).catch(() => this.reportLoss());
    }, KEEPALIVE_INTERVAL_MS);
  }

  private sendRequest(request: { janus: string } & Record<string, unknown>): Promise<JanusMessage> {
    const transaction = randomUUID();
    return new Promise((resolve, reject) => {
      const settle = (outcome: JanusMessage | Error) => {
        // Janus acknowledges an asynchronous plugin message first, and answers it in a later event.
        if (!(outcome instanceof Error) && outcome.janus === 'ack' && request.janus === 'message') return;
        clearTimeout(timer);
        this.pendingRequests.delete(transaction);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      const timer = setTimeout(() => {
        settle(new Error(`Janus did not answer "${request.janus}" within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      this.pendingRequests.set(transaction, settle);
      const envelope = { transaction, session_id: this.sessionId, apisecret: this.address.apiSecret };
      this.socket.send(JSON.stringify({ ...request, ...envelope }), (error) => error && settle(error));
    });
  }

  private receiveMessage(text: string): void {
    let message: JanusMessage;
    try {
      message = messageSchema.parse(JSON.parse(text));
    } catch {
      this.reportLoss();
      return;
    }
    const { janus, transaction, error } = message;
    if (transaction) {
      this.pendingRequests.get(transaction)?.(error ? new JanusError(error.code, error.reason) : message);
    } else if (janus === 'hangup' || janus === 'detached' || janus === 'timeout') {
      this.reportLoss();
    }
  }

  private reportLoss(): void {
    const { onLost } = this;
    this.close();
    onLost?.();
  }
}
