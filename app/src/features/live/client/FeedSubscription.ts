import type { ReceptionSample, VideoQuality } from '@tuition/core/live';
import { omit } from 'es-toolkit';
import type { PeerConnection } from '../../../ports/WebRtc';
import { PeerLink, type MediaContext, type SendRequest } from './PeerLink';

const NO_PACKETS: ReceptionSample = { receivedCount: 0, lostCount: 0 };

/** Receives one other participant's feed. */
export class FeedSubscription {
  private readonly link: PeerLink;
  /** The quality that the server was last asked for. */
  private requestedQuality: VideoQuality | null = null;
  private sampledTotals = NO_PACKETS;

  constructor(
    private readonly context: MediaContext,
    private readonly feedId: string,
    private quality: VideoQuality,
  ) {
    this.link = new PeerLink(context, {
      negotiate: (connection, sendRequest) => this.negotiate(connection, sendRequest),
      onConnected: () => this.requestQuality(),
    });
  }

  setQuality(quality: VideoQuality): void {
    this.quality = quality;
    if (this.link.isConnected) this.link.watchStep(this.requestQuality());
  }

  /** Returns the packets since the previous call. */
  async sampleReception(): Promise<ReceptionSample> {
    // Reading the statistics fails when the connection closes meanwhile.
    const stats = await this.link.connection?.getStats().catch(() => undefined);
    if (!stats) return NO_PACKETS;
    const totals = { ...NO_PACKETS };
    stats.forEach(({ type, packetsReceived = 0, packetsLost = 0 }) => {
      if (type !== 'inbound-rtp') return;
      totals.receivedCount += packetsReceived;
      totals.lostCount += packetsLost;
    });
    const previousTotals = this.sampledTotals;
    this.sampledTotals = totals;
    // `packetsLost` decreases when a packet that was counted as lost arrives late.
    return {
      receivedCount: Math.max(0, totals.receivedCount - previousTotals.receivedCount),
      lostCount: Math.max(0, totals.lostCount - previousTotals.lostCount),
    };
  }

  handleMediaLoss(): void {
    this.link.scheduleRetry();
  }

  close(): void {
    this.link.close();
    this.context.store.setState(({ remoteTracksByFeedId }) => ({
      remoteTracksByFeedId: omit(remoteTracksByFeedId, [this.feedId]),
    }));
  }

  private async negotiate(connection: PeerConnection, sendRequest: SendRequest): Promise<void> {
    const { feedId } = this;
    this.sampledTotals = NO_PACKETS;
    const { offerSdp } = await sendRequest('subscribeToFeed', { feedId });
    await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    const tracks = connection.getReceivers().flatMap(({ track }) => track ?? []);
    this.context.store.setState(({ remoteTracksByFeedId }) => ({
      remoteTracksByFeedId: { ...remoteTracksByFeedId, [feedId]: tracks },
    }));
    const { sdp: answerSdp = '' } = await connection.createAnswer();
    this.requestedQuality = this.quality;
    await Promise.all([
      sendRequest('startSubscription', { feedId, answerSdp, quality: this.quality }),
      connection.setLocalDescription({ type: 'answer', sdp: answerSdp }),
    ]);
  }

  private async requestQuality(): Promise<void> {
    if (this.quality === this.requestedQuality) return;
    this.requestedQuality = this.quality;
    await this.context.socket.sendRequest('setVideoQuality', { feedId: this.feedId, quality: this.quality });
  }
}
