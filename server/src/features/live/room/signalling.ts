import type { IceServer, LiveRequest, LiveResult } from '@tuition/core/live';
import { getCollection } from '../../../access';
import { createError, createNotFoundError } from '../../../errors';
import type { Subscription } from '../../../ports/LiveRoom';
import type { WorkspaceScope } from '../../../scope';
import { callMediaServer } from '../mediaServer';
import { createNotAvailableError } from '../roleTokens';
import { participantCollection } from '../store';
import { enforcePermissions } from './moderation';
import { signalRoomChange } from './namespace';
import { NO_FEED } from './presence';
import type { RoomConnection } from './RoomConnection';

/** Every feed costs every phone in the room one more peer connection. */
const MAX_GUEST_FEEDS = 8;

export function getIceServers(scope: WorkspaceScope, { claims }: RoomConnection): Promise<IceServer[]> {
  return callMediaServer(scope, (liveRoom) => liveRoom.createIceServers(claims.participantId, scope.now));
}

async function verifyGuestMayPublish(scope: WorkspaceScope, connection: RoomConnection): Promise<void> {
  const { liveSessionId } = connection.claims;
  const participants = getCollection(scope, participantCollection);
  const [guest, feedCount] = await Promise.all([
    participants.findOneOrThrow(connection.participantFilter),
    participants.countDocuments({ liveSessionId, role: 'guest', feed: { $ne: null } }),
  ]);
  if (!guest.canSpeak && !guest.canShowVideo) throw createError('FORBIDDEN', 'live.room.notAllowedToSpeak');
  if (feedCount >= MAX_GUEST_FEEDS) {
    throw createError('CONFLICT', 'live.room.tooManyPublishers', { maximum: MAX_GUEST_FEEDS });
  }
}

export async function unpublishFeed(scope: WorkspaceScope, connection: RoomConnection): Promise<void> {
  if (!connection.publication) return;
  connection.closePublication();
  await getCollection(scope, participantCollection).updateOne(connection.participantFilter, {
    $set: NO_FEED,
  });
  signalRoomChange(scope, connection.claims.liveSessionId);
}

export async function publishFeed(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { offerSdp }: LiveRequest<'publishFeed'>,
): Promise<LiveResult<'publishFeed'>> {
  const { liveSessionId, role } = connection.claims;
  await unpublishFeed(scope, connection);
  if (role === 'guest') await verifyGuestMayPublish(scope, connection);

  function reportLoss(): void {
    if (connection.publication) connection.socket.emit('mediaLost', connection.publication.feed.id);
  }
  connection.publication = await callMediaServer(scope, (liveRoom) =>
    liveRoom.publishFeed(liveSessionId, offerSdp, reportLoss),
  );
  const { feed, answerSdp } = connection.publication;
  try {
    const participant = await getCollection(scope, participantCollection).findOneAndUpdate(
      connection.participantFilter,
      { $set: { feed } },
    );
    if (!participant) throw createNotAvailableError();
    // A new feed starts unmuted. No media flows until the client has the answer, so the mute comes first.
    if (role === 'guest') await enforcePermissions(scope, participant);
  } catch (error) {
    await unpublishFeed(scope, connection);
    throw error;
  }
  return { feedId: feed.id, answerSdp };
}

export async function describeFeed(
  scope: WorkspaceScope,
  connection: RoomConnection,
  feedContent: LiveRequest<'describeFeed'>,
): Promise<void> {
  if (!connection.publication) throw createNotFoundError();
  await getCollection(scope, participantCollection).updateOne(connection.participantFilter, {
    $set: { feedContent },
  });
  signalRoomChange(scope, connection.claims.liveSessionId);
}

export async function subscribeToFeed(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { feedId }: LiveRequest<'subscribeToFeed'>,
): Promise<LiveResult<'subscribeToFeed'>> {
  if (!connection.canSeeFeed(feedId)) throw createNotFoundError();
  connection.closeSubscription(feedId);
  const subscription = await callMediaServer(scope, (liveRoom) =>
    liveRoom.subscribeToFeed(connection.claims.liveSessionId, feedId, () =>
      connection.socket.emit('mediaLost', feedId),
    ),
  );
  connection.subscriptionsByFeedId.set(feedId, subscription);
  return { offerSdp: subscription.offerSdp };
}

function getSubscription(connection: RoomConnection, feedId: string): Subscription {
  const subscription = connection.subscriptionsByFeedId.get(feedId);
  if (!subscription) throw createNotFoundError();
  return subscription;
}

export async function setVideoQuality(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { feedId, quality }: LiveRequest<'setVideoQuality'>,
): Promise<void> {
  const subscription = getSubscription(connection, feedId);
  await callMediaServer(scope, () => subscription.setVideoQuality(quality));
}

export async function startSubscription(
  scope: WorkspaceScope,
  connection: RoomConnection,
  { feedId, answerSdp, quality }: LiveRequest<'startSubscription'>,
): Promise<void> {
  const subscription = getSubscription(connection, feedId);
  await callMediaServer(scope, async () => {
    await subscription.setVideoQuality(quality);
    await subscription.start(answerSdp);
  });
}
