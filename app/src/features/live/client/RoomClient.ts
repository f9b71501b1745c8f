import type { ChatMessage, RoomCloseReason, RoomView } from '@tuition/core/live';
import { sortBy, uniqBy } from 'es-toolkit';
import type { WebRtc } from '../../../ports/WebRtc';
import { FeedPublisher } from './FeedPublisher';
import { FeedSubscriber } from './FeedSubscriber';
import { RoomSocket, type RoomAddress } from './RoomSocket';
import { createRoomStore, type RoomState } from './roomState';

const QUALITY_SAMPLE_INTERVAL_MS = 2_000;
const MAX_KEPT_MESSAGES = 200;

/** One person's presence in a live room. Screens read `store` and call the methods. */
export class RoomClient {
  readonly store = createRoomStore();
  readonly socket: RoomSocket;
  readonly publisher: FeedPublisher;
  private readonly subscriber: FeedSubscriber;
  /** Set from the first admission until the room is left or closed. */
  private endCall: (() => void) | null = null;

  constructor(
    private readonly webRtc: WebRtc,
    address: RoomAddress,
  ) {
    this.socket = new RoomSocket(address, {
      view: (view) => this.handleView(view),
      messages: (messages) => this.addMessages(messages),
      mediaLost: (feedId) => {
        this.publisher.handleMediaLoss(feedId);
        this.subscriber.handleMediaLoss(feedId);
      },
      closed: (closeReason) => this.handleClosure(closeReason),
      disconnected: () => this.updateState({ isConnected: false }),
    });
    const context = { webRtc, socket: this.socket, store: this.store };
    this.publisher = new FeedPublisher(context);
    this.subscriber = new FeedSubscriber(context);
  }

  joinRoom(): void {
    this.leaveRoom();
    void this.socket.connect();
  }

  leaveRoom(): void {
    this.handleClosure(null);
    this.updateState({ view: null });
  }

  setDataSaver(isDataSaverOn: boolean): void {
    this.updateState({ isDataSaverOn });
  }

  pinParticipant(pinnedParticipantId: string): void {
    this.updateState({ pinnedParticipantId });
  }

  dismissPublishError(): void {
    this.store.setState({ publishError: null });
  }

  private updateState(changes: Partial<RoomState>): void {
    this.store.setState(changes);
    this.publisher.reconcileFeed();
    this.subscriber.reconcileSubscriptions();
  }

  private handleView(view: RoomView): void {
    this.updateState({ view, isConnected: true });
    if (this.endCall) return;
    this.beginCall();
    // A second host joins a class that is under way, so their devices stay off.
    if (view.self.role === 'host' && !view.others.some(({ role }) => role === 'host'))
      void this.startDevices();
  }

  private beginCall(): void {
    const endDeviceCall = this.webRtc.beginCall();
    const qualityTimer = setInterval(() => void this.subscriber.adaptQuality(), QUALITY_SAMPLE_INTERVAL_MS);
    this.endCall = () => {
      clearInterval(qualityTimer);
      endDeviceCall();
    };
  }

  /** One after the other, because a phone shows one permission prompt at a time. */
  private async startDevices(): Promise<void> {
    await this.publisher.startMicrophone();
    await this.publisher.startCamera();
  }

  private handleClosure(closeReason: RoomCloseReason | null): void {
    this.socket.disconnect();
    this.updateState({ closeReason, isConnected: false });
    this.endCall?.();
    this.endCall = null;
  }

  private addMessages(newMessages: ChatMessage[]): void {
    this.store.setState(({ messages }) => {
      const distinctMessages = uniqBy([...messages, ...newMessages], ({ id }) => id);
      return { messages: sortBy(distinctMessages, ['sentAt']).slice(-MAX_KEPT_MESSAGES) };
    });
  }
}
