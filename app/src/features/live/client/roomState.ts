import {
  type ChatMessage,
  type Participant,
  type RoomCloseReason,
  type RoomView,
  type VideoQuality,
} from '@tuition/core/live';
import { createStore, type StoreApi } from 'zustand';
import type { CameraFacing, MediaTrack } from '../../../ports/WebRtc';

export interface RoomState {
  isConnected: boolean;
  closeReason: RoomCloseReason | null;
  /** Null until the first join. It stays while the client rejoins. */
  view: RoomView | null;
  messages: ChatMessage[];
  microphoneTrack: MediaTrack | null;
  ownVideo: { track: MediaTrack; source: 'camera' | 'screen' } | null;
  cameraFacing: CameraFacing;
  /** Why the microphone or the camera could not be turned on. */
  publishError: unknown;
  remoteTracksByFeedId: Record<string, MediaTrack[]>;
  /** The number of peer connections that are being set up again after a failure. */
  interruptedLinkCount: number;
  /** The highest quality that the connection carries. */
  sustainableQuality: VideoQuality;
  isDataSaverOn: boolean;
  pinnedParticipantId: string | null;
}

export type RoomStore = StoreApi<RoomState>;

export function createRoomStore(): RoomStore {
  return createStore<RoomState>(() => ({
    isConnected: false,
    closeReason: null,
    view: null,
    messages: [],
    microphoneTrack: null,
    ownVideo: null,
    cameraFacing: 'user',
    publishError: null,
    remoteTracksByFeedId: {},
    interruptedLinkCount: 0,
    sustainableQuality: 'high',
    isDataSaverOn: false,
    pinnedParticipantId: null,
  }));
}

/** Returns who fills the large tile. It is undefined for a guest while no host is present and nobody has video. */
export function selectFeaturedParticipant({ view, pinnedParticipantId }: RoomState): Participant | undefined {
  const participants = view ? [...view.others, view.self] : [];
  const presenters = participants.filter(({ videoSource }) => videoSource !== null);
  return (
    presenters.find(({ id }) => id === pinnedParticipantId) ??
    presenters.find(({ videoSource }) => videoSource === 'screen') ??
    presenters[0] ??
    participants.find(({ role }) => role === 'host')
  );
}

export function selectIsAudioOnly({ isDataSaverOn, sustainableQuality }: RoomState): boolean {
  return isDataSaverOn || sustainableQuality === 'off';
}

export function selectRemoteTrack(state: RoomState, { feedId }: Participant, kind: 'audio' | 'video') {
  return feedId === null
    ? undefined
    : state.remoteTracksByFeedId[feedId]?.find((track) => track.kind === kind);
}
