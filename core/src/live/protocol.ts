/** The socket protocol of a live room. The server relays all signalling, so no client reaches the media server's API. */
import * as z from 'zod';
import { createTextSchema, idSchema, type ErrorCode } from '../common';
import type { Message } from '../i18n';
import type { LiveEndReason } from './contract';
import { VIDEO_QUALITIES } from './videoQuality';

export const LIVE_NAMESPACE = '/live';
export const HOST_ABSENCE_MINUTES = 5;
export const MAX_CHAT_MESSAGE_LENGTH = 500;

const sdpSchema = z.string().min(1).max(32_000);
const feedSchema = z.object({ feedId: z.string().min(1).max(64) });
const participantSchema = z.object({ participantId: idSchema });
const qualitySchema = z.enum(VIDEO_QUALITIES);
const permissionsSchema = z.object({ canSpeak: z.boolean(), canShowVideo: z.boolean() });
const feedContentSchema = z.object({
  hasAudio: z.boolean(),
  videoSource: z.enum(['camera', 'screen']).nullable(),
});

export type LiveRole = 'host' | 'guest';
export type MediaPermissions = z.infer<typeof permissionsSchema>;
export type FeedContent = z.infer<typeof feedContentSchema>;

/** The payload of every event that a client may emit. Each is acknowledged with a `LiveAck`. */
export const liveRequestSchemas = {
  getIceServers: z.object({}),
  publishFeed: z.object({ offerSdp: sdpSchema }),
  /** The first one announces the feed to the room, so it is sent once the peer connection is up. */
  describeFeed: feedContentSchema,
  unpublishFeed: z.object({}),
  subscribeToFeed: feedSchema,
  startSubscription: feedSchema.extend({ answerSdp: sdpSchema, quality: qualitySchema }),
  setVideoQuality: feedSchema.extend({ quality: qualitySchema }),
  setHandRaised: z.object({ isRaised: z.boolean() }),
  /** A repeated `key` posts nothing. */
  sendMessage: z.object({
    key: z.string().regex(/^[\w-]{16,80}$/),
    text: createTextSchema(1, MAX_CHAT_MESSAGE_LENGTH),
  }),

  // Only a host may send these.
  setPermissions: participantSchema.extend(permissionsSchema.partial().shape),
  lowerHand: participantSchema,
  muteAll: z.object({}),
  removeParticipant: participantSchema,
};

export type LiveRequestName = keyof typeof liveRequestSchemas;
export type LiveRequest<Name extends LiveRequestName> = z.infer<(typeof liveRequestSchemas)[Name]>;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

interface LiveResults {
  getIceServers: IceServer[];
  publishFeed: { feedId: string; answerSdp: string };
  subscribeToFeed: { offerSdp: string };
}

export type LiveResult<Name extends LiveRequestName> = Name extends keyof LiveResults
  ? LiveResults[Name]
  : void;

export interface LiveFailure {
  code: ErrorCode;
  message: Message;
}

export type LiveAck<Result> = { result: Result } | { error: LiveFailure };

export interface Participant extends MediaPermissions, FeedContent {
  /** The Student's id, or the user id of a member of staff. */
  id: string;
  name: string;
  role: LiveRole;
  isHandRaised: boolean;
  feedId: string | null;
}

/** What one participant may know of the room. */
export interface RoomView {
  title: string;
  isMeeting: boolean;
  isMediaAvailable: boolean;
  participantCount: number;
  self: Participant;
  /** A guest of a class receives only the hosts and the publishers, which keeps the view small. */
  others: Participant[];
}

export interface ChatMessage {
  id: string;
  participantId: string;
  name: string;
  text: string;
  sentAt: string;
}

/** `replaced`: the same person joined on another device. */
export type RoomCloseReason = LiveEndReason | 'removed' | 'replaced' | 'notAvailable';

export interface LiveServerEvents {
  view: (view: RoomView) => void;
  /** The recent messages after joining, then each new one. */
  messages: (messages: ChatMessage[]) => void;
  /** The media server dropped this socket's publication of, or subscription to, the feed. */
  mediaLost: (feedId: string) => void;
  /** Precedes a disconnection after which the client must not rejoin. */
  closed: (reason: RoomCloseReason) => void;
}
