import { addMonthsToMonth, getInstantInZone } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { getPercent } from '@tuition/core/marks';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findPage } from '../../db';
import type { CallerScope, WorkspaceScope } from '../../scope';
import { submissionCollection, type SubmissionDocument } from '../classwork';
import { getMarkTotalsByStudentId, HAS_MARKS_FILTER } from './markTotals';

const MARK_FIELDS = [
  'batchId',
  'contentId',
  'contentTitle',
  'contentType',
  'answerMode',
  'marks',
  'maxMarks',
  'feedback',
  'publishedAt',
] as const;

function toStudentMarks(submissions: Pick<SubmissionDocument, '_id' | (typeof MARK_FIELDS)[number]>[]) {
  return submissions.flatMap(({ _id, contentTitle, contentType, marks, maxMarks, ...fields }) =>
    marks === null || maxMarks === null
      ? []
      : [{ ...fields, id: _id, title: contentTitle, type: contentType, marks, maxMarks }],
  );
}

function buildMonthRange({ workspace }: WorkspaceScope, month: string) {
  return {
    $gte: getInstantInZone(`${month}-01`, '00:00', workspace.timeZone),
    $lt: getInstantInZone(`${addMonthsToMonth(month, 1)}-01`, '00:00', workspace.timeZone),
  };
}

/** Lists a student's marks in every batch, newest first. `month` (`YYYY-MM`) is the month of publication. */
export async function listStudentMarks(
  scope: WorkspaceScope,
  studentId: string,
  { month, limit }: { month?: string; limit?: number } = {},
) {
  const submissions = await getCollection(scope, submissionCollection).find(
    { studentId, ...HAS_MARKS_FILTER, ...(month && { publishedAt: buildMonthRange(scope, month) }) },
    { fields: MARK_FIELDS, sort: { publishedAt: -1, _id: -1 }, limit },
  );
  return toStudentMarks(submissions);
}

/** A teacher sees the marks of their own batches. A login sees all the marks of a Student linked to it. */
export async function getStudentMarksPage(scope: CallerScope, request: ApiInputs['marks']['listForStudent']) {
  const { studentId } = request;
  const isOwnStudent = scope.enrolments.length > 0;
  const filter = { studentId, ...(scope.member && !isOwnStudent && buildBatchAccessFilter(scope.member)) };
  const [page, totalsByStudentId] = await Promise.all([
    findPage(
      getCollection(scope, submissionCollection),
      {
        filter: { ...filter, ...HAS_MARKS_FILTER },
        sortField: 'publishedAt',
        direction: -1,
        fields: MARK_FIELDS,
      },
      request,
    ),
    getMarkTotalsByStudentId(scope, [studentId], filter),
  ]);
  const totals = totalsByStudentId.get(studentId);
  return { ...page, items: toStudentMarks(page.items), averagePercent: totals ? getPercent(totals) : null };
}
