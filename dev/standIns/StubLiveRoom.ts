import { randomUUID } from 'node:crypto';
import type { IceServer, MediaPermissions, VideoQuality } from '@tuition/core/live';
import type { Feed, LiveRoom, Publication, Subscription } from '../../server/src/ports/LiveRoom';

const STUB_SDP = 'v=0\r\ns=stub room\r\n';

interface StubFeed {
  roomId: string;
  permissions: MediaPermissions;
  onLost: () => void;
}

interface StubSubscription {
  quality: VideoQuality;
  onLost: () => void;
}

/** A media server that keeps the signalling state in memory and carries no media. */
export class StubLiveRoom implements LiveRoom {
  readonly feedsById = new Map<string, StubFeed>();
  readonly subscriptions = new Set<StubSubscription>();
  private isRunning = true;

  /** Behaves as a media server that has crashed, until `start` is called. */
  stop(): void {
    const peers = [...this.feedsById.values(), ...this.subscriptions];
    this.isRunning = false;
    this.feedsById.clear();
    this.subscriptions.clear();
    for (const { onLost } of peers) onLost();
  }

  start(): void {
    this.isRunning = true;
  }

  async checkHealth(): Promise<void> {
    if (!this.isRunning) throw new Error('The stub room is stopped');
  }

  createIceServers(): IceServer[] {
    return [];
  }

  async publishFeed(roomId: string, _offerSdp: string, onLost: () => void): Promise<Publication> {
    await this.checkHealth();
    const id = randomUUID();
    this.feedsById.set(id, { roomId, permissions: { canSpeak: true, canShowVideo: true }, onLost });
    const streams: Feed['streams'] = [
      { mid: '0', kind: 'audio' },
      { mid: '1', kind: 'video' },
    ];
    return { feed: { id, streams }, answerSdp: STUB_SDP, close: () => this.feedsById.delete(id) };
  }

  async subscribeToFeed(roomId: string, feedId: string, onLost: () => void): Promise<Subscription> {
    if (this.feedsById.get(feedId)?.roomId !== roomId)
      throw new Error(`Room ${roomId} has no feed ${feedId}`);
    const subscription: StubSubscription = { quality: 'high', onLost };
    this.subscriptions.add(subscription);
    return {
      offerSdp: STUB_SDP,
      start: () => this.checkHealth(),
      async setVideoQuality(quality) {
        subscription.quality = quality;
      },
      close: () => this.subscriptions.delete(subscription),
    };
  }

  async moderateFeed(_roomId: string, feed: Feed, permissions: MediaPermissions): Promise<void> {
    await this.checkHealth();
    const stubFeed = this.feedsById.get(feed.id);
    if (stubFeed) stubFeed.permissions = permissions;
  }

  async closeRoom(roomId: string): Promise<void> {
    await this.checkHealth();
    for (const [feedId, feed] of this.feedsById) if (feed.roomId === roomId) this.feedsById.delete(feedId);
  }
}
