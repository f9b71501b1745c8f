import { hasErrorCode } from '../../../api/errors';
import type { PeerConnection, WebRtc } from '../../../ports/WebRtc';
import type { RoomSocket } from './RoomSocket';
import type { RoomStore } from './roomState';

const CONNECT_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 2_000;

export interface MediaContext {
  webRtc: WebRtc;
  socket: RoomSocket;
  store: RoomStore;
}

export type SendRequest = RoomSocket['sendRequest'];

interface PeerLinkOptions {
  /** Exchanges the offer and the answer. `sendRequest` rejects once `connection` has been replaced. */
  negotiate: (connection: PeerConnection, sendRequest: SendRequest) => Promise<void>;
  onConnected: () => Promise<void>;
  /** Called when the server refuses the link, so that trying again would not help. */
  onRefused?: (error: unknown) => void;
}

/** A peer connection to the media server that is set up again after every failure, until it is closed. */
export class PeerLink {
  connection: PeerConnection | null = null;
  private attemptNumber = 0;
  private isInterrupted = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: MediaContext,
    private readonly options: PeerLinkOptions,
  ) {
    this.connect();
  }

  get isConnected(): boolean {
    return this.connection?.connectionState === 'connected';
  }

  /** Sets the link up again if `step` fails. The new link starts from the current state, so no change is lost. */
  watchStep(step: Promise<void>): void {
    const { attemptNumber } = this;
    step.catch((error: unknown) => {
      if (attemptNumber !== this.attemptNumber) return;
      if (this.options.onRefused && hasErrorCode(error, 'FORBIDDEN', 'CONFLICT'))
        this.options.onRefused(error);
      else this.scheduleRetry();
    });
  }

  scheduleRetry(delayMs = RETRY_DELAY_MS): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => {
      this.setInterrupted(true);
      this.connect();
    }, delayMs);
  }

  close(): void {
    this.abandonAttempt();
    this.setInterrupted(false);
  }

  private abandonAttempt(): void {
    this.attemptNumber += 1;
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = null;
  }

  private connect(): void {
    this.abandonAttempt();
    this.scheduleRetry(CONNECT_TIMEOUT_MS);
    this.watchStep(this.openConnection(this.attemptNumber));
  }

  private async openConnection(attemptNumber: number): Promise<void> {
    const { socket, webRtc } = this.context;
    const throwIfAbandoned = () => {
      if (attemptNumber !== this.attemptNumber)
        throw new Error(`Connection attempt ${attemptNumber} was abandoned`);
    };
    const sendRequest: SendRequest = async (name, request) => {
      throwIfAbandoned();
      const result = await socket.sendRequest(name, request);
      throwIfAbandoned();
      return result;
    };

    const connection = webRtc.createPeerConnection({ iceServers: await sendRequest('getIceServers', {}) });
    this.connection = connection;
    connection.addEventListener('connectionstatechange', () => {
      if (connection === this.connection) this.handleStateChange(connection.connectionState);
    });
    await this.options.negotiate(connection, sendRequest);
  }

  private handleStateChange(connectionState: string): void {
    if (connectionState === 'connected') {
      clearTimeout(this.retryTimer);
      this.setInterrupted(false);
      this.watchStep(this.options.onConnected());
    } else if (connectionState === 'disconnected' || connectionState === 'failed') {
      this.scheduleRetry();
    }
  }

  private setInterrupted(isInterrupted: boolean): void {
    if (isInterrupted === this.isInterrupted) return;
    this.isInterrupted = isInterrupted;
    this.context.store.setState(({ interruptedLinkCount }) => ({
      interruptedLinkCount: interruptedLinkCount + (isInterrupted ? 1 : -1),
    }));
  }
}
