import type { ChatMessage, LiveRequest } from '@tuition/core/live';
import { getCollection } from '../../../access';
import { getRateCounter, type RateLimit } from '../../../http';
import type { WorkspaceScope } from '../../../scope';
import { chatMessageCollection, type ChatMessageDocument } from '../store';
import { addParticipantNames } from '../views';
import { getLiveNamespace } from './namespace';
import type { RoomConnection } from './RoomConnection';

const HISTORY_LENGTH = 50;
const CHAT_RATE_LIMIT: RateLimit = { name: 'live-chat', maxAttempts: 20, windowSeconds: 60 };

async function toChatMessages(
  scope: WorkspaceScope,
  documents: Omit<ChatMessageDocument, 'workspaceId'>[],
): Promise<ChatMessage[]> {
  const namedDocuments = await addParticipantNames(scope, documents);
  return namedDocuments.map(({ _id, participantId, name, text, sentAt }) => ({
    id: _id,
    participantId,
    name,
    text,
    sentAt: sentAt.toISOString(),
  }));
}

export async function sendChatHistory(scope: WorkspaceScope, { socket, claims }: RoomConnection) {
  await socket.join(claims.liveSessionId);
  const documents = await getCollection(scope, chatMessageCollection).find(
    { liveSessionId: claims.liveSessionId },
    { sort: { sentAt: -1 }, limit: HISTORY_LENGTH },
  );
  socket.emit('messages', await toChatMessages(scope, documents.toReversed()));
}

export async function sendMessage(
  scope: WorkspaceScope,
  { claims: { liveSessionId, participantId, isStudent } }: RoomConnection,
  { key, text }: LiveRequest<'sendMessage'>,
): Promise<void> {
  await getRateCounter(scope, CHAT_RATE_LIMIT, participantId).consumeAttempt();
  const _id = `${participantId}:${key}`;
  const fields = { liveSessionId, participantId, isStudent, text, sentAt: scope.now };
  const { upsertedCount } = await getCollection(scope, chatMessageCollection).updateOne(
    { _id },
    { $setOnInsert: fields },
    { upsert: true },
  );
  if (upsertedCount === 0) return;
  const messages = await toChatMessages(scope, [{ _id, ...fields }]);
  getLiveNamespace(scope.runtime).to(liveSessionId).emit('messages', messages);
}
