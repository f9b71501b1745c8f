import { formatBatchTitle } from '@tuition/core/batches';
import type { ApiInputs } from '@tuition/core/contract';
import { INBOX_RANK_SPAN, type DoubtParams } from '@tuition/core/doubts';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { addId, findPage } from '../../db';
import { createNotFoundError } from '../../errors';
import type { CallerScope, StaffScope, StudentScope } from '../../scope';
import { addBatchTitles, getBatch } from '../batches';
import { addStudentNames } from '../students';
import { addAuthorNames } from './addAuthorNames';
import { loadDoubt } from './loadDoubt';
import { doubtCollection, replyCollection, type DoubtDocument, type PostDocument } from './store';

/** More than a row shows, so the cut is never visible. */
const EXCERPT_LENGTH = 400;
const SUMMARY_FIELDS = [
  'batchId',
  'studentId',
  'text',
  'files',
  'isPrivate',
  'status',
  'replyCount',
  'lastPostedAt',
] as const;

function toSummary<Doubt extends Pick<DoubtDocument, '_id' | 'text' | 'files'>>(doubt: Doubt) {
  return { ...addId(doubt), excerpt: doubt.text.slice(0, EXCERPT_LENGTH), hasPhoto: doubt.files.length > 0 };
}

export async function listInbox(scope: StaffScope, input: ApiInputs['doubts']['listInbox']) {
  const doubts = getCollection(scope, doubtCollection);
  const filter = input.batchId ? { batchId: input.batchId } : buildBatchAccessFilter(scope.member);
  const [page, unansweredCount] = await Promise.all([
    findPage(doubts, { filter, sortField: 'inboxRank', direction: 1, fields: SUMMARY_FIELDS }, input),
    doubts.countDocuments({ ...filter, inboxRank: { $lt: INBOX_RANK_SPAN } }),
  ]);
  const items = await addBatchTitles(scope, await addStudentNames(scope, page.items.map(toSummary)));
  return { items, nextCursor: page.nextCursor, unansweredCount };
}

export async function listStudentDoubts(scope: StudentScope, input: ApiInputs['doubts']['listForStudent']) {
  const { batchId, studentId } = input;
  const filter =
    input.askedBy === 'me' ? { batchId, studentId } : { batchId, $or: [{ isPrivate: false }, { studentId }] };
  const page = await findPage(
    getCollection(scope, doubtCollection),
    { filter, sortField: 'lastPostedAt', direction: -1, fields: SUMMARY_FIELDS },
    input,
  );
  return { items: await addStudentNames(scope, page.items.map(toSummary)), nextCursor: page.nextCursor };
}

function isOwnPost(scope: CallerScope, { studentId }: DoubtParams, post: PostDocument): boolean {
  return studentId ? post.studentId === studentId : post.studentId === null && post.userId === scope.userId;
}

export async function getThread(scope: CallerScope, params: DoubtParams) {
  const [{ doubt }, storedReplies, batch] = await Promise.all([
    loadDoubt(scope, params),
    getCollection(scope, replyCollection).find(
      { doubtId: params.doubtId },
      { sort: { createdAt: 1, _id: 1 } },
    ),
    getBatch(scope, params.batchId),
  ]);
  const posts = await addAuthorNames<PostDocument>(scope, [doubt, ...storedReplies]);
  const [question, ...replies] = posts.map((post) => ({
    ...addId(post),
    isFromStaff: post.studentId === null,
    isMine: isOwnPost(scope, params, post),
  }));
  if (!question) throw createNotFoundError();
  return {
    batchTitle: formatBatchTitle(batch),
    isPrivate: doubt.isPrivate,
    status: doubt.status,
    question,
    replies,
  };
}
