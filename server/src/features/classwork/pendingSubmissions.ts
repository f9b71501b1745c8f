import type { PageRequest } from '@tuition/core/common';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findJoinedPage, mapPage } from '../../db';
import type { StaffScope } from '../../scope';
import { joinStudentNames } from '../students';
import { SUBMISSION_SUMMARY_FIELDS, submissionCollection } from './store';
import { toSubmissionView } from './views';

const HOME_SUBMISSION_COUNT = 5;
const PENDING_FIELDS = [...SUBMISSION_SUMMARY_FIELDS, 'batchId', 'contentTitle'] as const;

function buildPendingFilter(scope: StaffScope) {
  return { state: 'pending' as const, ...buildBatchAccessFilter(scope.member) };
}

export async function listPendingSubmissions(scope: StaffScope, request: PageRequest) {
  const { page, joined } = await findJoinedPage(
    getCollection(scope, submissionCollection),
    {
      filter: buildPendingFilter(scope),
      sortField: 'submittedAt',
      direction: 1,
      fields: PENDING_FIELDS,
      joins: { students: joinStudentNames('studentId') },
    },
    request,
  );
  return mapPage(page, (submission) => ({
    ...toSubmissionView(submission),
    studentName: joined.students.get(submission.studentId)?.name ?? '',
  }));
}

/** Reads the count and the oldest few for Tutor Home. */
export async function getPendingSubmissions(scope: StaffScope) {
  const [page, count] = await Promise.all([
    listPendingSubmissions(scope, { limit: HOME_SUBMISSION_COUNT }),
    getCollection(scope, submissionCollection).countDocuments(buildPendingFilter(scope)),
  ]);
  return { count, oldest: page.items };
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
