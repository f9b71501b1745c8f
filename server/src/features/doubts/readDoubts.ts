import { formatBatchTitle } from '@tuition/core/batches';
import type { PageRequest } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { INBOX_RANK_SPAN, type DoubtParams } from '@tuition/core/doubts';
import type { Filter } from 'mongodb';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { addId, findJoinedPage, mapPage } from '../../db';
import { createNotFoundError } from '../../errors';
import type { CallerScope, StaffScope, StudentScope, WorkspaceScope } from '../../scope';
import { findBatchTitle, getBatchDefinitions, getRequestedBatch } from '../batches';
import { joinStudentNames } from '../students';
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

async function findSummaryPage(
  scope: WorkspaceScope,
  query: { filter: Filter<DoubtDocument>; sortField: 'inboxRank' | 'lastPostedAt'; direction: 1 | -1 },
  request: PageRequest,
) {
  const [{ page, joined }, batches] = await Promise.all([
    findJoinedPage(
      getCollection(scope, doubtCollection),
      {
        ...query,
        fields: [...SUMMARY_FIELDS, query.sortField],
        joins: { students: joinStudentNames('studentId') },
      },
      request,
    ),
    getBatchDefinitions(scope),
  ]);
  return mapPage(page, (doubt) => ({
    ...doubt,
    id: doubt._id,
    excerpt: doubt.text.slice(0, EXCERPT_LENGTH),
    hasPhoto: doubt.files.length > 0,
    studentName: joined.students.get(doubt.studentId)?.name ?? '',
    batchTitle: findBatchTitle(batches, doubt.batchId) ?? '',
  }));
}

export async function listInbox(scope: StaffScope, input: ApiInputs['doubts']['listInbox']) {
  const filter = input.batchId ? { batchId: input.batchId } : buildBatchAccessFilter(scope.member);
  const [page, unansweredCount] = await Promise.all([
    findSummaryPage(scope, { filter, sortField: 'inboxRank', direction: 1 }, input),
    getCollection(scope, doubtCollection).countDocuments({ ...filter, inboxRank: { $lt: INBOX_RANK_SPAN } }),
  ]);
  return { ...page, unansweredCount };
}

export function listStudentDoubts(scope: StudentScope, input: ApiInputs['doubts']['listForStudent']) {
  const { batchId, studentId } = input;
  const filter =
    input.askedBy === 'me' ? { batchId, studentId } : { batchId, $or: [{ isPrivate: false }, { studentId }] };
  return findSummaryPage(scope, { filter, sortField: 'lastPostedAt', direction: -1 }, input);
}

function isOwnPost(scope: CallerScope, { studentId }: DoubtParams, post: PostDocument): boolean {
  return studentId ? post.studentId === studentId : post.studentId === null && post.userId === scope.userId;
}

export async function getThread(scope: CallerScope, params: DoubtParams) {
  const [{ doubt }, storedReplies] = await Promise.all([
    loadDoubt(scope, params),
    getCollection(scope, replyCollection).find(
      { doubtId: params.doubtId },
      { sort: { createdAt: 1, _id: 1 } },
    ),
  ]);
  const posts = await addAuthorNames<PostDocument>(scope, [doubt, ...storedReplies]);
  const [question, ...replies] = posts.map((post) => ({
    ...addId(post),
    isFromStaff: post.studentId === null,
    isMine: isOwnPost(scope, params, post),
  }));
  if (!question) throw createNotFoundError();
  return {
    batchTitle: formatBatchTitle(getRequestedBatch(scope)),
    isPrivate: doubt.isPrivate,
    status: doubt.status,
    question,
    replies,
  };
}
