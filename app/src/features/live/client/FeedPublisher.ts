import type { MessageKey } from '@tuition/core/i18n';
import { noop } from 'es-toolkit';
import { UserFacingError } from '../../../api/errors';
import type { CaptureConstraints, MediaTrack, PeerConnection, TrackSender } from '../../../ports/WebRtc';
import { PeerLink, type MediaContext, type SendRequest } from './PeerLink';
import type { RoomState } from './roomState';

/** A board or a notebook needs resolution more than it needs frames. */
const CAMERA_FORMAT = { width: 1280, height: 720, frameRate: 15 };
/** Janus expects the highest layer first. */
const SIMULCAST_LAYERS = [
  { rid: 'h', maxBitrate: 600_000, scaleResolutionDownBy: 1 },
  { rid: 'm', maxBitrate: 250_000, scaleResolutionDownBy: 2 },
  { rid: 'l', maxBitrate: 90_000, scaleResolutionDownBy: 4 },
];

type OwnMedia = Pick<RoomState, 'microphoneTrack' | 'ownVideo'>;

/** Captures the user's microphone and video, and publishes a feed for as long as either is on. */
export class FeedPublisher {
  private link: PeerLink | null = null;
  private feedId: string | null = null;
  private senders: { audio: TrackSender; video: TrackSender } | null = null;

  constructor(private readonly context: MediaContext) {}

  async startMicrophone(): Promise<void> {
    const microphoneTrack = await this.captureTrack({ audio: true }, 'live.room.microphoneDenied');
    microphoneTrack?.addEventListener('ended', () => this.stopMicrophone());
    this.setOwnMedia({ microphoneTrack });
  }

  stopMicrophone(): void {
    this.setOwnMedia({ microphoneTrack: null });
  }

  async startCamera(): Promise<void> {
    const video = { ...CAMERA_FORMAT, facingMode: this.context.store.getState().cameraFacing };
    const track = await this.captureTrack({ video }, 'live.room.cameraDenied');
    if (track) this.showVideo(track, 'camera');
  }

  async flipCamera(): Promise<void> {
    // Most phones cannot open both cameras at once.
    this.stopVideo();
    this.context.store.setState(({ cameraFacing }) => ({
      cameraFacing: cameraFacing === 'user' ? 'environment' : 'user',
    }));
    await this.startCamera();
  }

  async shareScreen(): Promise<void> {
    const track = await this.context.webRtc.captureScreen?.();
    if (track) this.showVideo(track, 'screen');
  }

  stopVideo(): void {
    this.setOwnMedia({ ownVideo: null });
  }

  /** Call it when the connection or the user's permissions have changed. */
  reconcileFeed(): void {
    this.setOwnMedia({});
  }

  handleMediaLoss(feedId: string): void {
    if (feedId === this.feedId) this.link?.scheduleRetry();
  }

  private showVideo(track: MediaTrack, source: 'camera' | 'screen'): void {
    track.addEventListener('ended', () => this.stopVideo());
    this.setOwnMedia({ ownVideo: { track, source } });
  }

  private async captureTrack(
    constraints: CaptureConstraints,
    failureKey: MessageKey,
  ): Promise<MediaTrack | null> {
    try {
      return await this.context.webRtc.captureTrack(constraints);
    } catch {
      this.context.store.setState({ publishError: new UserFacingError({ key: failureKey }) });
      return null;
    }
  }

  /** Keeps only the tracks that are permitted now: the room may have closed while a permission prompt was open. */
  private setOwnMedia(changes: Partial<OwnMedia>): void {
    const { store, webRtc } = this.context;
    const previous = store.getState();
    const requested = { ...previous, ...changes };
    const permissions = previous.closeReason ? undefined : previous.view?.self;
    const microphoneTrack = permissions?.canSpeak ? requested.microphoneTrack : null;
    const ownVideo = permissions?.canShowVideo ? requested.ownVideo : null;
    store.setState({ microphoneTrack, ownVideo });

    const hasChanged = microphoneTrack !== previous.microphoneTrack || ownVideo !== previous.ownVideo;
    if (!previous.isConnected || (!microphoneTrack && !ownVideo)) this.closeLink();
    else if (!this.link) this.openLink();
    else if (hasChanged && this.link.isConnected) this.link.watchStep(this.sendOwnMedia());

    const tracks = [previous, requested].flatMap((media) => [media.microphoneTrack, media.ownVideo?.track]);
    for (const track of new Set(tracks)) {
      if (track && track !== microphoneTrack && track !== ownVideo?.track) webRtc.releaseTrack(track);
    }
  }

  private openLink(): void {
    this.link = new PeerLink(this.context, {
      negotiate: (connection, sendRequest) => this.negotiate(connection, sendRequest),
      onConnected: () => this.sendOwnMedia(),
      onRefused: (publishError) => {
        this.context.store.setState({ publishError });
        this.setOwnMedia({ microphoneTrack: null, ownVideo: null });
      },
    });
  }

  private closeLink(): void {
    if (!this.link) return;
    this.link.close();
    this.link = null;
    // This fails when the socket is gone, and then the server has already removed the feed.
    this.context.socket.sendRequest('unpublishFeed', {}).catch(noop);
  }

  /** Both kinds are negotiated at once, so turning one on later needs no second negotiation. */
  private async negotiate(connection: PeerConnection, sendRequest: SendRequest): Promise<void> {
    this.senders = {
      audio: connection.addTransceiver('audio', { direction: 'sendonly' }).sender,
      video: connection.addTransceiver('video', { direction: 'sendonly', sendEncodings: SIMULCAST_LAYERS })
        .sender,
    };
    const { sdp: offerSdp = '' } = await connection.createOffer();
    await connection.setLocalDescription({ type: 'offer', sdp: offerSdp });
    const { feedId, answerSdp } = await sendRequest('publishFeed', { offerSdp });
    this.feedId = feedId;
    await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp });
  }

  private async sendOwnMedia(): Promise<void> {
    const { microphoneTrack, ownVideo } = this.context.store.getState();
    await Promise.all([
      this.senders?.audio.replaceTrack(microphoneTrack),
      this.senders?.video.replaceTrack(ownVideo?.track ?? null),
      this.context.socket.sendRequest('describeFeed', {
        hasAudio: microphoneTrack !== null,
        videoSource: ownVideo?.source ?? null,
      }),
    ]);
  }
}
