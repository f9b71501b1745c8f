import { MINUTE_MS } from '@tuition/core/common';
import { createWorkspaceScope } from '../../server/src/access/crossWorkspace';
import { createId } from '../../server/src/db';
import { buildSession } from '../../server/src/features/live/startSession';
import type { LiveSessionDocument, ParticipantDocument } from '../../server/src/features/live/store';
import type { WorkspaceScope } from '../../server/src/scope';

interface PastSession extends Pick<LiveSessionDocument, 'batchId' | 'title' | 'startedAt'> {
  lengthMinutes: number;
  attendees: { studentId: string; lateMinutes: number }[];
}

/** Builds the documents of a session that the owner hosted. Attendance takes real time through the API. */
export function buildPastSession(
  scope: WorkspaceScope,
  { lengthMinutes, attendees, ...fields }: PastSession,
) {
  const { _id: workspaceId, ownerId } = scope.workspace;
  const endedAt = new Date(fields.startedAt.getTime() + lengthMinutes * MINUTE_MS);
  const invitees = { staffUserIds: [ownerId], studentIds: attendees.map(({ studentId }) => studentId) };
  const session = buildSession(createWorkspaceScope({ ...scope, now: fields.startedAt }, scope.workspace), {
    ...fields,
    ...(fields.batchId === null && invitees),
    startedBy: ownerId,
    state: 'ended',
    endedAt,
    endReason: 'endedByHost',
    guestCount: attendees.length,
  });

  function buildParticipant(participantId: string, lateMinutes: number): ParticipantDocument {
    const isHost = participantId === ownerId;
    return {
      _id: createId(),
      workspaceId,
      liveSessionId: session._id,
      participantId,
      isStudent: !isHost,
      role: isHost ? 'host' : 'guest',
      canSpeak: isHost,
      canShowVideo: isHost,
      handRaisedAt: null,
      isRemoved: false,
      connectionId: null,
      feed: null,
      feedContent: null,
      joinedAt: new Date(fields.startedAt.getTime() + lateMinutes * MINUTE_MS),
      seenAt: endedAt,
      attendedMs: (lengthMinutes - lateMinutes) * MINUTE_MS,
    };
  }

  const guests = attendees.map(({ studentId, lateMinutes }) => buildParticipant(studentId, lateMinutes));
  return { session, participants: [buildParticipant(ownerId, 0), ...guests] };
}
