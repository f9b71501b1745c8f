import { formatBatchTitle } from '@tuition/core/batches';
import type { ApiInputs } from '@tuition/core/contract';
import {
  getInboxRank,
  getStatusAfterReply,
  MAX_REPLIES_PER_DOUBT,
  type AuthorRole,
  type DoubtStatus,
} from '@tuition/core/doubts';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError, createForbiddenError } from '../../errors';
import type { CallerScope, StudentScope } from '../../scope';
import { getRequestedBatch } from '../batches';
import { attachFiles } from '../files';
import { queueNotification, type NotificationRequest } from '../notifications';
import { loadDoubt } from './loadDoubt';
import { publishDoubtChange, type DoubtAudience } from './publishDoubtChange';
import { doubtCollection, replyCollection, type DoubtDocument } from './store';

const REPLY_NOTIFICATION_KEYS = {
  staff: 'doubts.staffReplyNotification',
  asker: 'doubts.followUpNotification',
  classmate: 'doubts.classmateReplyNotification',
} as const;

function buildStatusFields(status: DoubtStatus, now: Date) {
  return { status, inboxRank: getInboxRank(status, now) };
}

function buildStaffAudience(batchId: string): NotificationRequest['audience'] {
  return { type: 'staff', permission: 'doubts.answer', batchId };
}

/** Builds a post, and lets whoever sees `doubt` read its photos. */
async function buildPost(
  scope: CallerScope,
  doubt: DoubtAudience,
  input: { studentId?: string; text: string; fileIds: string[] },
) {
  const _id = createId();
  const files = await attachFiles(scope, input.fileIds, {
    kind: 'doubt',
    ownerId: _id,
    label: '',
    batchId: doubt.batchId,
    staffPermission: 'doubts.answer',
    students: doubt.isPrivate ? { studentId: doubt.studentId } : 'active',
  });
  return {
    _id,
    userId: scope.userId,
    studentId: input.studentId ?? null,
    text: input.text,
    files,
    createdAt: scope.now,
  };
}

export async function askDoubt(scope: StudentScope, input: ApiInputs['doubts']['ask']): Promise<string> {
  const { batchId, studentId, isPrivate } = input;
  const batch = getRequestedBatch(scope);
  const post = await buildPost(scope, input, input);
  await getCollection(scope, doubtCollection).insertOne({
    ...post,
    ...buildStatusFields('unanswered', scope.now),
    batchId,
    studentId,
    isPrivate,
    replyCount: 0,
    lastPostedAt: scope.now,
  });
  await queueNotification(scope, {
    kind: 'doubts',
    audience: buildStaffAudience(batchId),
    message: { key: 'doubts.askedNotification', params: { batch: formatBatchTitle(batch) } },
    path: `/batches/${batchId}/doubts/${post._id}`,
  });
  publishDoubtChange(scope, input);
  return post._id;
}

function buildReplyNotification(
  { _id, batchId, studentId }: DoubtDocument,
  role: AuthorRole,
): NotificationRequest {
  return {
    kind: 'doubts',
    audience: role === 'asker' ? buildStaffAudience(batchId) : { type: 'students', studentIds: [studentId] },
    message: { key: REPLY_NOTIFICATION_KEYS[role] },
    path: `/batches/${batchId}/doubts/${_id}`,
  };
}

export async function replyToDoubt(scope: CallerScope, input: ApiInputs['doubts']['reply']): Promise<string> {
  const { doubt, role } = await loadDoubt(scope, input);
  if (doubt.replyCount >= MAX_REPLIES_PER_DOUBT)
    throw createError('CONFLICT', 'doubts.tooManyReplies', { maximum: MAX_REPLIES_PER_DOUBT });

  const post = await buildPost(scope, doubt, input);
  await getCollection(scope, replyCollection).insertOne({ ...post, doubtId: doubt._id });
  const status = getStatusAfterReply(doubt.status, role);
  await getCollection(scope, doubtCollection).updateOne(
    { _id: doubt._id },
    {
      // An unchanged status keeps its rank, so a student who adds detail does not move down the inbox.
      $set: { lastPostedAt: scope.now, ...(status !== doubt.status && buildStatusFields(status, scope.now)) },
      $inc: { replyCount: 1 },
    },
  );
  await queueNotification(scope, buildReplyNotification(doubt, role));
  publishDoubtChange(scope, doubt);
  return post._id;
}

export async function setDoubtResolved(
  scope: CallerScope,
  input: ApiInputs['doubts']['setResolved'],
): Promise<void> {
  const { doubt, role } = await loadDoubt(scope, input);
  if (role === 'classmate') throw createForbiddenError();
  if (input.isResolved === (doubt.status === 'resolved')) return;
  await getCollection(scope, doubtCollection).updateOne(
    { _id: doubt._id },
    { $set: buildStatusFields(input.isResolved ? 'resolved' : 'unanswered', scope.now) },
  );
  publishDoubtChange(scope, doubt);
}
