import type { RosterFilter } from '@tuition/core/classwork';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { mapValues, sortBy } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { SUBMISSION_SUMMARY_FIELDS, submissionCollection, type SubmissionDocument } from './store';
import { toSubmissionView } from './views';

interface RosterRow {
  submission: { state: SubmissionDocument['state']; isLate: boolean } | null;
}

const PREDICATES_BY_FILTER: Record<RosterFilter, (row: RosterRow) => boolean> = {
  all: () => true,
  submitted: ({ submission }) => submission?.state === 'pending',
  late: ({ submission }) => submission?.isLate === true,
  notSubmitted: ({ submission }) => submission === null,
  returned: ({ submission }) => submission?.state === 'returned',
  evaluated: ({ submission }) => submission?.state === 'evaluated',
};

/**
 * Lists the batch's active students, and anyone else who has a submission, by name. The counts need the
 * whole batch, so the page is cut in memory. The cursor is the last student's id.
 */
export async function listRoster(scope: StaffScope, request: ApiInputs['submissions']['list']) {
  const { batchId, contentId, cursor, limit } = request;
  const [enrolments, submissions] = await Promise.all([
    getCollection(scope, enrolmentCollection).find(
      { batchId },
      { fields: ['studentId', 'studentName', 'studentSortName', 'status', 'validUntil'] },
    ),
    getCollection(scope, submissionCollection).find(
      { batchId, contentId },
      { fields: SUBMISSION_SUMMARY_FIELDS },
    ),
  ]);
  const submissionsByStudentId = new Map(
    submissions.map((submission) => [submission.studentId, toSubmissionView(submission)]),
  );
  const rows = sortBy(enrolments, ['studentSortName', '_id'])
    .filter(
      (enrolment) =>
        submissionsByStudentId.has(enrolment.studentId) ||
        getEffectiveStatus(enrolment, scope.today) === 'active',
    )
    .map(({ studentId, studentName }) => ({
      id: studentId,
      studentName,
      submission: submissionsByStudentId.get(studentId) ?? null,
    }));

  const startIndex = rows.findIndex((row) => row.id === cursor) + 1;
  const matchingRows = rows.slice(startIndex).filter(PREDICATES_BY_FILTER[request.filter]);
  const items = matchingRows.slice(0, limit);
  const pendingIds = submissions.filter(({ state }) => state === 'pending').map(({ _id }) => _id);
  return {
    items,
    firstPendingId: pendingIds.toSorted()[0] ?? null,
    nextCursor: matchingRows.length > limit ? (items.at(-1)?.id ?? null) : null,
    counts: mapValues(PREDICATES_BY_FILTER, (predicate) => rows.filter(predicate).length),
  };
}
