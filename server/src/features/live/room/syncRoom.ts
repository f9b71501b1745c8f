import type { Participant, RoomView } from '@tuition/core/live';
import { sortBy } from 'es-toolkit';
import { getCollection } from '../../../access';
import type { Runtime } from '../../../scope';
import {
  liveSessionCollection,
  participantCollection,
  type LiveSessionDocument,
  type ParticipantDocument,
} from '../store';
import { addParticipantNames } from '../views';
import { listLocalConnections } from './namespace';

function toParticipant(document: ParticipantDocument & { name: string }): Participant {
  const { participantId, name, role, canSpeak, canShowVideo, feed, feedContent } = document;
  return {
    id: participantId,
    name,
    role,
    canSpeak,
    canShowVideo,
    isHandRaised: document.handRaisedAt !== null,
    feedId: feed && feedContent ? feed.id : null,
    hasAudio: canSpeak && feedContent ? feedContent.hasAudio : false,
    videoSource: canShowVideo && feedContent ? feedContent.videoSource : null,
  };
}

function buildView(session: LiveSessionDocument, participants: Participant[], self: Participant): RoomView {
  const isMeeting = session.batchId === null;
  const seesEveryone = isMeeting || self.role === 'host';
  return {
    title: session.title,
    isMeeting,
    isMediaAvailable: session.mediaFailedAt === null,
    participantCount: participants.length,
    self,
    others: participants.filter(
      ({ id, role, feedId }) => id !== self.id && (seesEveryone || role === 'host' || feedId !== null),
    ),
  };
}

/** Brings this process's connections to one room in line with the stored state. Calls must not overlap. */
export async function syncRoom(runtime: Runtime, liveSessionId: string): Promise<void> {
  // Listed before the read, so that the state is never older than a connection's arrival.
  const connections = listLocalConnections(runtime).filter(
    ({ claims }) => claims.liveSessionId === liveSessionId,
  );
  const scope = connections[0]?.createScope();
  if (!scope) return;

  const connectedDocuments = await getCollection(scope, participantCollection).find({
    liveSessionId,
    connectionId: { $ne: null },
  });
  // Read second, so that participants who were disconnected by the session's end are told that it ended.
  const session = await getCollection(scope, liveSessionCollection).findOne({ _id: liveSessionId });
  if (session?.state !== 'live') {
    for (const connection of connections) connection.close(session?.endReason ?? 'notAvailable');
    return;
  }

  // Hosts come first, then raised hands in the order in which they went up.
  const documents = sortBy(await addParticipantNames(scope, connectedDocuments), [
    ({ role }) => (role === 'host' ? 0 : 1),
    ({ handRaisedAt }) => handRaisedAt?.getTime() ?? Infinity,
    'name',
  ]);
  const documentsById = new Map(documents.map((document) => [document.participantId, document]));
  const participants = documents.filter(({ isRemoved }) => !isRemoved).map(toParticipant);
  for (const connection of connections) {
    const document = documentsById.get(connection.claims.participantId);
    // Without a document the presence has lapsed. A disconnection without a reason makes the app rejoin.
    if (!document) connection.socket.disconnect();
    else if (document.isRemoved) connection.close('removed');
    else if (document.connectionId !== connection.socket.id) connection.close('replaced');
    else connection.updateView(buildView(session, participants, toParticipant(document)));
  }
}
