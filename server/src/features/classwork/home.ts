import { subDays } from 'date-fns/subDays';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { addId, indexById } from '../../db';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { addStudentNames } from '../students';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  SUBMISSION_SUMMARY_FIELDS,
  submissionCollection,
} from './store';

const LISTED_SUBMISSION_COUNT = 5;
const OVERDUE_WINDOW_DAYS = 14;

export async function getPendingSubmissions(scope: StaffScope) {
  const submissions = getCollection(scope, submissionCollection);
  const filter = { status: { $in: ['submitted', 'late'] as const }, ...buildBatchAccessFilter(scope.member) };
  const [count, oldest] = await Promise.all([
    submissions.countDocuments(filter),
    submissions.find(filter, {
      fields: SUBMISSION_SUMMARY_FIELDS,
      sort: { submittedAt: 1 },
      limit: LISTED_SUBMISSION_COUNT,
    }),
  ]);
  const [rows, content] = await Promise.all([
    addStudentNames(scope, oldest),
    getCollection(scope, contentCollection).find(
      { _id: { $in: oldest.map(({ contentId }) => contentId) } },
      { fields: ['title'] },
    ),
  ]);
  const contentById = indexById(content);
  return {
    count,
    oldest: rows.map((row) => ({ ...addId(row), contentTitle: contentById.get(row.contentId)?.title ?? '' })),
  };
}

/** Lists the work with a due date that the student has not submitted, soonest first. */
export async function listDueWork(scope: WorkspaceScope, studentId: string, batchIds: string[]) {
  const content = await getCollection(scope, contentCollection).find(
    { batchId: { $in: batchIds }, dueAt: { $gte: subDays(scope.now, OVERDUE_WINDOW_DAYS) } },
    { fields: CONTENT_SUMMARY_FIELDS, sort: { dueAt: 1 } },
  );
  const submissions = await getCollection(scope, submissionCollection).find(
    { studentId, contentId: { $in: content.map(({ _id }) => _id) } },
    { fields: ['contentId'] },
  );
  const submittedContentIds = new Set(submissions.map(({ contentId }) => contentId));
  return content.filter(({ _id }) => !submittedContentIds.has(_id)).map(addId);
}
