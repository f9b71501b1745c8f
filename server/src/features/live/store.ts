import type { FeedContent, LiveEndReason, LiveRole, MediaPermissions } from '@tuition/core/live';
import { defineTenantCollection, type TenantDocument } from '../../db';
import type { Feed } from '../../ports/LiveRoom';

/** A class or a meeting. Its `_id` is also the id of its room on the media server. */
export interface LiveSessionDocument extends TenantDocument {
  /** Null for a meeting. */
  batchId: string | null;
  /** A meeting's topic, or the batch's title when the class started. */
  title: string;
  startedBy: string;
  /** Who may join a meeting, `startedBy` included. Both are empty for a class. */
  studentIds: string[];
  staffUserIds: string[];
  state: 'live' | 'ended';
  /** The month of `startedAt` in the workspace's time zone. Its video minutes count against that month. */
  month: string;
  startedAt: Date;
  endedAt: Date | null;
  endReason: LiveEndReason | null;
  /** What a guest may do on first joining. */
  guestPermissions: MediaPermissions;
  /** The last time at which a host was known to be in the room. */
  hostSeenAt: Date;
  /** When the media server was first found unreachable. Null while it answers. */
  mediaFailedAt: Date | null;
  /** Set when the session ends. */
  guestCount: number;
}

export const liveSessionCollection = defineTenantCollection<LiveSessionDocument>('liveSessions', {
  indexes: [
    { key: { batchId: 1 }, unique: true, partialFilterExpression: { state: 'live', batchId: { $gt: '' } } },
    { key: { batchId: 1, startedAt: -1, _id: -1 } },
    { key: { month: 1, startedAt: 1, endedAt: 1 } },
  ],
  crossWorkspaceIndexes: [{ key: { state: 1, workspaceId: 1 }, partialFilterExpression: { state: 'live' } }],
});

/** One person's state in a room, and afterwards their attendance. It outlives their connections. */
export interface ParticipantDocument extends TenantDocument, MediaPermissions {
  liveSessionId: string;
  /** A Student's id when `isStudent`, and otherwise a user id. */
  participantId: string;
  isStudent: boolean;
  role: LiveRole;
  handRaisedAt: Date | null;
  isRemoved: boolean;
  /** The id of the person's socket. Null while they are not in the room. */
  connectionId: string | null;
  feed: Feed | null;
  /** Null until `feed` is ready for subscribers. */
  feedContent: FeedContent | null;
  joinedAt: Date;
  /** Renewed by the process that holds the socket. `attendedMs` is counted up to this time. */
  seenAt: Date;
  attendedMs: number;
}

export const participantCollection = defineTenantCollection<ParticipantDocument>('liveParticipants', {
  indexes: [{ key: { liveSessionId: 1, participantId: 1 }, unique: true }, { key: { participantId: 1 } }],
});

/** Deleted when its session ends. */
export interface ChatMessageDocument extends TenantDocument {
  liveSessionId: string;
  participantId: string;
  isStudent: boolean;
  text: string;
  sentAt: Date;
}

export const chatMessageCollection = defineTenantCollection<ChatMessageDocument>('liveMessages', {
  indexes: [{ key: { liveSessionId: 1, sentAt: -1 } }],
});
