import type { LiveEndReason } from '@tuition/core/live';
import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import type { WorkspaceScope } from '../../scope';
import { runAfterCommit } from '../../writes';
import { publishSessionChange } from './publishSessionChange';
import { signalRoomChange } from './room/namespace';
import { recordDepartures } from './room/presence';
import {
  chatMessageCollection,
  liveSessionCollection,
  participantCollection,
  type LiveSessionDocument,
} from './store';
import { toSeconds } from './views';

/** `session` must be live, and must have been read in the scope's transaction. */
export async function endSession(
  scope: WorkspaceScope,
  session: LiveSessionDocument,
  endReason: LiveEndReason,
  endedAt = scope.now,
): Promise<void> {
  const { _id: liveSessionId, batchId, startedAt } = session;
  await recordDepartures(scope, { liveSessionId, connectionId: { $ne: null } }, endedAt);
  const guests = await getCollection(scope, participantCollection).find(
    { liveSessionId, role: 'guest' },
    { fields: ['participantId', 'attendedMs'] },
  );
  await getCollection(scope, liveSessionCollection).updateOne(
    { _id: liveSessionId },
    { $set: { state: 'ended', endedAt, endReason, guestCount: guests.length } },
  );
  await getCollection(scope, chatMessageCollection).deleteMany({ liveSessionId });
  if (batchId) {
    const attendees = guests.map((guest) => ({
      studentId: guest.participantId,
      durationSeconds: toSeconds(guest.attendedMs),
    }));
    await emitEvent(scope, 'liveClassEnded', { batchId, startedAt, endedAt, attendees });
  }
  signalRoomChange(scope, liveSessionId);
  publishSessionChange(scope, session);
  if (endReason !== 'mediaFailure') {
    runAfterCommit(scope, () => scope.runtime.services.liveRoom?.closeRoom(liveSessionId));
  }
}
