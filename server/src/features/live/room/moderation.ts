import type { LiveRequest } from '@tuition/core/live';
import { isEqual, pick } from 'es-toolkit';
import { getCollection } from '../../../access';
import { createNotFoundError } from '../../../errors';
import type { WorkspaceScope } from '../../../scope';
import { callMediaServer } from '../mediaServer';
import { liveSessionCollection, participantCollection, type ParticipantDocument } from '../store';
import { signalRoomChange } from './namespace';
import type { RoomConnection } from './RoomConnection';

const ENFORCED_FIELDS = ['feed', 'canSpeak', 'canShowVideo'] as const;

/**
 * Makes the media server forward only what `participant` may send. Another process may be applying a newer
 * change at the same time, so this repeats until what it applied is still what is stored.
 */
export async function enforcePermissions(
  scope: WorkspaceScope,
  participant: ParticipantDocument,
): Promise<void> {
  const { _id, liveSessionId, feed, canSpeak, canShowVideo } = participant;
  if (!feed) return;
  await callMediaServer(scope, (liveRoom) =>
    liveRoom.moderateFeed(liveSessionId, feed, { canSpeak, canShowVideo }),
  );
  const stored = await getCollection(scope, participantCollection).findOneOrThrow({ _id });
  if (!isEqual(pick(stored, ENFORCED_FIELDS), pick(participant, ENFORCED_FIELDS))) {
    await enforcePermissions(scope, stored);
  }
}

async function updateGuest(
  scope: WorkspaceScope,
  { claims: { liveSessionId } }: RoomConnection,
  participantId: string,
  fields: Partial<ParticipantDocument>,
): Promise<ParticipantDocument> {
  const guest = await getCollection(scope, participantCollection).findOneAndUpdate(
    { liveSessionId, participantId, role: 'guest' },
    { $set: fields },
  );
  if (!guest) throw createNotFoundError();
  signalRoomChange(scope, liveSessionId);
  return guest;
}

export async function setHandRaised(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { isRaised }: LiveRequest<'setHandRaised'>,
): Promise<void> {
  await updateGuest(scope, connection, connection.claims.participantId, {
    handRaisedAt: isRaised ? scope.now : null,
  });
}

export async function lowerHand(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { participantId }: LiveRequest<'lowerHand'>,
): Promise<void> {
  await updateGuest(scope, connection, participantId, { handRaisedAt: null });
}

export async function setPermissions(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { participantId, ...permissions }: LiveRequest<'setPermissions'>,
): Promise<void> {
  // Letting someone speak answers their raised hand.
  const fields = permissions.canSpeak ? { ...permissions, handRaisedAt: null } : permissions;
  await enforcePermissions(scope, await updateGuest(scope, connection, participantId, fields));
}

/** Also mutes the guests who are away, and those who have not joined yet. */
export async function muteAll(
  scope: WorkspaceScope,
  { claims: { liveSessionId } }: RoomConnection,
): Promise<void> {
  const participants = getCollection(scope, participantCollection);
  await getCollection(scope, liveSessionCollection).updateOne(
    { _id: liveSessionId },
    { $set: { 'guestPermissions.canSpeak': false } },
  );
  await participants.updateMany({ liveSessionId, role: 'guest' }, { $set: { canSpeak: false } });
  signalRoomChange(scope, liveSessionId);
  const publishers = await participants.find({ liveSessionId, role: 'guest', feed: { $ne: null } });
  await Promise.all(publishers.map((publisher) => enforcePermissions(scope, publisher)));
}

export async function removeParticipant(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { participantId }: LiveRequest<'removeParticipant'>,
): Promise<void> {
  await updateGuest(scope, connection, participantId, { isRemoved: true });
}
