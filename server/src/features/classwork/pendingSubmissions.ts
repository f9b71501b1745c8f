import type { PageRequest } from '@tuition/core/common';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findPage } from '../../db';
import type { StaffScope } from '../../scope';
import { addStudentNames, studentCollection } from '../students';
import { SUBMISSION_SUMMARY_FIELDS, submissionCollection, type SubmissionDocument } from './store';
import { buildProjectStage, toSubmissionView } from './views';

const HOME_SUBMISSION_COUNT = 5;
const PENDING_FIELDS = [...SUBMISSION_SUMMARY_FIELDS, 'batchId', 'contentTitle'] as const;

type PendingRow = Pick<SubmissionDocument, '_id' | (typeof PENDING_FIELDS)[number]> & { studentName: string };

/** Adds `studentName` to each submission of a pipeline. It costs one lookup per document. */
export const STUDENT_NAME_STAGES = [
  {
    $lookup: {
      from: studentCollection.name,
      localField: 'studentId',
      foreignField: '_id',
      as: 'studentName',
    },
  },
  { $set: { studentName: { $ifNull: [{ $first: '$studentName.name' }, ''] } } },
];

function buildPendingFilter(scope: StaffScope) {
  return { state: 'pending' as const, ...buildBatchAccessFilter(scope.member) };
}

/** Reads the count and the oldest few for Tutor Home, in one round trip. */
export async function getPendingSubmissions(scope: StaffScope) {
  const match = { $match: { workspaceId: scope.workspace._id, ...buildPendingFilter(scope) } };
  const rows = await getCollection(scope, submissionCollection).aggregate<PendingRow | { count: number }>([
    match,
    { $sort: { submittedAt: 1 } },
    { $limit: HOME_SUBMISSION_COUNT },
    buildProjectStage(PENDING_FIELDS),
    ...STUDENT_NAME_STAGES,
    { $unionWith: { coll: submissionCollection.name, pipeline: [match, { $count: 'count' }] } },
  ]);
  return {
    count: rows.find((row) => 'count' in row)?.count ?? 0,
    oldest: rows.filter((row) => '_id' in row).map(toSubmissionView),
  };
}

export async function listPendingSubmissions(scope: StaffScope, request: PageRequest) {
  const page = await findPage(
    getCollection(scope, submissionCollection),
    { filter: buildPendingFilter(scope), sortField: 'submittedAt', direction: 1, fields: PENDING_FIELDS },
    request,
  );
  return { ...page, items: await addStudentNames(scope, page.items.map(toSubmissionView)) };
}

export async function countPendingByContent(
  scope: StaffScope,
  batchId: string,
): Promise<Record<string, number>> {
  const groups = await getCollection(scope, submissionCollection).aggregate<{ _id: string; count: number }>([
    { $match: { batchId, state: 'pending' } },
    { $group: { _id: '$contentId', count: { $sum: 1 } } },
  ]);
  return Object.fromEntries(groups.map(({ _id, count }) => [_id, count]));
}
