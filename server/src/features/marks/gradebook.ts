import { formatNumericDate, getDateInZone } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { getPercent } from '@tuition/core/marks';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { addId, findPage } from '../../db';
import type { Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { contentCollection } from '../classwork';
import { getMarkTotalsByStudentId } from './markTotals';

const ROW_FIELDS = ['studentId', 'studentName'] as const;

function buildEnrolmentFilter(batchId: string) {
  return { batchId, status: { $in: ['active', 'expired'] as const } };
}

/** Reads the batch's published items that have maximum marks, newest first. */
function findColumns(scope: WorkspaceScope, batchId: string, limit?: number) {
  return getCollection(scope, contentCollection).find(
    { batchId, state: 'published', maxMarks: { $gt: 0 } },
    { fields: ['title', 'answerMode', 'maxMarks', 'publishedAt'], sort: { publishedAt: -1, _id: -1 }, limit },
  );
}

async function buildRows(
  scope: WorkspaceScope,
  batchId: string,
  enrolments: Pick<EnrolmentDocument, (typeof ROW_FIELDS)[number]>[],
  columns: { _id: string }[],
) {
  const contentIds = columns.map(({ _id }) => _id);
  const studentIds = enrolments.map(({ studentId }) => studentId);
  const totalsByStudentId = await getMarkTotalsByStudentId(scope, studentIds, { batchId }, contentIds);
  return enrolments.map(({ studentId, studentName }) => {
    const totals = totalsByStudentId.get(studentId);
    const marksByContentId = new Map(totals?.itemMarks);
    return {
      id: studentId,
      studentName,
      marks: contentIds.map((contentId) => marksByContentId.get(contentId) ?? null),
      averagePercent: totals ? getPercent(totals) : null,
    };
  });
}

export async function getGradebook(scope: WorkspaceScope, request: ApiInputs['marks']['getGradebook']) {
  const { batchId, columnOffset } = request;
  const columnEnd = columnOffset + request.columnCount;
  const [newestColumns, page] = await Promise.all([
    findColumns(scope, batchId, columnEnd + 1),
    findPage(
      getCollection(scope, enrolmentCollection),
      {
        filter: buildEnrolmentFilter(batchId),
        sortField: 'studentSortName',
        direction: 1,
        fields: ROW_FIELDS,
      },
      request,
    ),
  ]);
  const columns = newestColumns.slice(columnOffset, columnEnd).map(addId);
  return {
    columns,
    hasOlderColumns: newestColumns.length > columnEnd,
    items: await buildRows(scope, batchId, page.items, columns),
    nextCursor: page.nextCursor,
  };
}

/** Builds the whole gradebook, oldest column first. */
export async function buildGradebookSheet(scope: WorkspaceScope, batchId: string): Promise<Sheet> {
  const { translate, workspace } = scope;
  const [newestColumns, enrolments] = await Promise.all([
    findColumns(scope, batchId),
    getCollection(scope, enrolmentCollection).find(buildEnrolmentFilter(batchId), {
      fields: ROW_FIELDS,
      sort: { studentSortName: 1 },
    }),
  ]);
  const columns = newestColumns.toReversed();
  const rows = await buildRows(scope, batchId, enrolments, columns);
  const columnTitles = columns.map(({ title, maxMarks, publishedAt }) => {
    const date = formatNumericDate(getDateInZone(publishedAt, workspace.timeZone));
    return translate('marks.exportColumnTitle', { title, date, maximum: maxMarks ?? 0 });
  });
  return {
    name: translate('marks.gradebook'),
    columns: [translate('submissions.student'), ...columnTitles, translate('marks.averagePercent')],
    rows: rows.map((row) => [row.studentName, ...row.marks, row.averagePercent]),
  };
}
