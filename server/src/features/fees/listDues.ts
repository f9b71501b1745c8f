import { getMonthOfDate, type PageRequest } from '@tuition/core/common';
import { orderBy, sortBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { addId, findJoinedPage } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { getBatchDefinitions } from '../batches';
import { buildSearchFilter, studentCollection, type StudentDocument } from '../students';
import { getRecordTitle } from './getRecordTitle';
import { getTotalDuesInr } from './getRevenue';
import {
  feeAccountCollection,
  feeRecordCollection,
  feeTotalsCollection,
  LISTED_RECORD_FIELDS,
} from './store';

const PAYER_FIELDS = ['name', 'sortName', 'phone', 'guardianPhone'] as const;

interface SearchRequest extends PageRequest {
  search: string;
}

/** Returns a filter that limits `field` to the ids of the students who match `search`. */
async function buildStudentFilter(scope: WorkspaceScope, field: string, search: string) {
  if (search === '') return {};
  const students = await getCollection(scope, studentCollection).find(
    buildSearchFilter(search, { includesPhones: true }),
    { fields: ['_id'] },
  );
  return { [field]: { $in: students.map((student) => student._id) } };
}

function toPayer(
  studentId: string,
  studentsById: Map<string, Pick<StudentDocument, (typeof PAYER_FIELDS)[number]>>,
) {
  const student = studentsById.get(studentId);
  const phone = student?.guardianPhone ?? student?.phone ?? null;
  return { studentId, studentName: student?.name ?? '', sortName: student?.sortName ?? '', phone };
}

/** Lists the students who owe, longest owing first. */
export async function listDues(scope: WorkspaceScope, request: SearchRequest) {
  const query = {
    filter: { owingSince: { $gt: '' }, ...(await buildStudentFilter(scope, '_id', request.search)) },
    sortField: 'owingSince',
    direction: 1,
    fields: ['balanceInr', 'owingSince'],
    joins: { students: { from: studentCollection, localField: '_id', fields: PAYER_FIELDS } },
  } as const;
  const [{ page, joined }, totalInr] = await Promise.all([
    findJoinedPage(getCollection(scope, feeAccountCollection), query, request),
    getTotalDuesInr(scope),
  ]);
  const items = page.items.map((account) => ({
    ...addId(account),
    ...toPayer(account._id, joined.students),
    owingSince: account.owingSince ?? scope.today,
  }));
  return { ...page, totalInr, items: sortBy(items, ['owingSince', 'sortName']) };
}

/** Lists one month's records, largest balance first, with the totals of those that are posted. */
export async function listRecords(
  scope: WorkspaceScope,
  request: SearchRequest & { month?: string; batchId?: string },
) {
  const { batchId, month = getMonthOfDate(scope.today) } = request;
  const studentFilter = await buildStudentFilter(scope, 'studentId', request.search);
  const query = {
    filter: { month, ...(batchId && { batchId }), ...studentFilter },
    sortField: 'balanceInr',
    direction: -1,
    fields: LISTED_RECORD_FIELDS,
    joins: {
      students: { from: studentCollection, localField: 'studentId', fields: PAYER_FIELDS },
    },
  } as const;
  const [{ page, joined }, batchesById, totals] = await Promise.all([
    findJoinedPage(getCollection(scope, feeRecordCollection), query, request),
    getBatchDefinitions(scope),
    getCollection(scope, feeTotalsCollection).findOne(
      { month, batchId: batchId ?? null },
      { fields: ['dueInr', 'paidInr'] },
    ),
  ]);
  const items = page.items.map((record) => ({
    ...addId(record),
    ...toPayer(record.studentId, joined.students),
    title: getRecordTitle(record, batchesById),
  }));
  return {
    ...page,
    items: orderBy(items, ['balanceInr', 'sortName'], ['desc', 'asc']),
    dueInr: totals?.dueInr ?? 0,
    paidInr: totals?.paidInr ?? 0,
  };
}
