import type { IceServer, MediaPermissions, VideoQuality } from '@tuition/core/live';

/** One participant's published media. It is plain data, so any server process can moderate it. */
export interface Feed {
  id: string;
  streams: { mid: string; kind: 'audio' | 'video' }[];
}

export interface Publication {
  feed: Feed;
  answerSdp: string;
  close(): void;
}

export interface Subscription {
  offerSdp: string;
  start(answerSdp: string): Promise<void>;
  setVideoQuality(quality: VideoQuality): Promise<void>;
  close(): void;
}

/**
 * A media server that forwards each feed to its subscribers. Every async method rejects when the server
 * does not answer. `onLost` is called when the server drops a publication or subscription that is still open.
 */
export interface LiveRoom {
  checkHealth(): Promise<void>;
  /** Returns the relays that `participantId` may use, with credentials that expire soon after `now`. */
  createIceServers(participantId: string, now: Date): IceServer[];
  /** Creates the room when it does not exist, so a room outlives a restart of the media server. */
  publishFeed(roomId: string, offerSdp: string, onLost: () => void): Promise<Publication>;
  subscribeToFeed(roomId: string, feedId: string, onLost: () => void): Promise<Subscription>;
  /** Stops or resumes forwarding the feed's audio and video. Succeeds when the feed is gone. */
  moderateFeed(roomId: string, feed: Feed, permissions: MediaPermissions): Promise<void>;
  /** Succeeds when the room does not exist. */
  closeRoom(roomId: string): Promise<void>;
}
