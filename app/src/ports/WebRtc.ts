/** The part of the WebRTC API that browsers and react-native-webrtc share, and what differs between them. */
import type { IceServer } from '@tuition/core/live';
import type { ComponentType } from 'react';

export interface MediaTrack {
  readonly kind: string;
  addEventListener(type: 'ended', listener: () => void): void;
}

export interface TrackSender {
  replaceTrack(track: MediaTrack | null): Promise<void>;
}

export interface TransceiverOptions {
  direction?: 'sendonly' | 'recvonly' | 'sendrecv' | 'inactive' | 'stopped';
  sendEncodings?: { rid?: string; maxBitrate?: number; scaleResolutionDownBy?: number }[];
}

export interface StatsEntry {
  type: string;
  packetsReceived?: number;
  packetsLost?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addTransceiver(kind: 'audio' | 'video', options: TransceiverOptions): { sender: TrackSender };
  getReceivers(): { track: MediaTrack | null }[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ forEach(callback: (entry: StatsEntry) => void): void }>;
  close(): void;
}

export type CameraFacing = 'user' | 'environment';

export type CaptureConstraints =
  | { audio: true }
  | { video: { facingMode: CameraFacing; width: number; height: number; frameRate: number } };

export interface VideoViewProps {
  track: MediaTrack;
  isMirrored: boolean;
}

export interface WebRtc {
  createPeerConnection(configuration: { iceServers: IceServer[] }): PeerConnection;
  /** Asks for the permission. Rejects when it is denied or the device is missing. */
  captureTrack(constraints: CaptureConstraints): Promise<MediaTrack>;
  /** Null where the screen cannot be shared. Resolves with null when the user cancels. */
  captureScreen: (() => Promise<MediaTrack | null>) | null;
  /** Stops a captured track and frees its device. */
  releaseTrack(track: MediaTrack): void;
  /** Keeps the screen awake and routes sound for a call. Returns the function that undoes both. */
  beginCall(): () => void;
  /** Fills its parent and shows the whole picture. */
  VideoView: ComponentType<VideoViewProps>;
  /** Plays a remote audio track while it is mounted. */
  AudioOutput: ComponentType<{ track: MediaTrack }>;
}
