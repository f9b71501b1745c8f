import { getMonthOfDate, type PageRequest } from '@tuition/core/common';
import { orderBy, sortBy, uniq } from 'es-toolkit';
import { getCollection } from '../../access';
import { addId, findPage, indexById } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { buildSearchFilter, studentCollection } from '../students';
import { getTotalDuesInr } from './getRevenue';
import {
  feeAccountCollection,
  feeRecordCollection,
  feeTotalsCollection,
  LISTED_RECORD_FIELDS,
} from './store';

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

async function addPayers<Row extends { studentId: string }>(scope: WorkspaceScope, rows: Row[]) {
  const studentsById = indexById(
    await getCollection(scope, studentCollection).find(
      { _id: { $in: uniq(rows.map((row) => row.studentId)) } },
      { fields: ['name', 'sortName', 'phone', 'guardianPhone'] },
    ),
  );
  return rows.map((row) => {
    const student = studentsById.get(row.studentId);
    const phone = student?.guardianPhone ?? student?.phone ?? null;
    return { ...row, studentName: student?.name ?? '', sortName: student?.sortName ?? '', phone };
  });
}

/** Lists the students who owe, longest owing first. */
export async function listDues(scope: WorkspaceScope, request: SearchRequest) {
  const filter = { owingSince: { $gt: '' }, ...(await buildStudentFilter(scope, '_id', request.search)) };
  const [page, totalInr] = await Promise.all([
    findPage(
      getCollection(scope, feeAccountCollection),
      { filter, sortField: 'owingSince', direction: 1, fields: ['balanceInr', 'owingSince'] },
      request,
    ),
    getTotalDuesInr(scope),
  ]);
  const rows = page.items.map((account) => ({
    ...addId(account),
    studentId: account._id,
    owingSince: account.owingSince ?? scope.today,
  }));
  return { ...page, totalInr, items: sortBy(await addPayers(scope, rows), ['owingSince', 'sortName']) };
}

/** Lists one month's records, largest balance first, with the totals of those that are posted. */
export async function listRecords(
  scope: WorkspaceScope,
  request: SearchRequest & { month?: string; batchId?: string },
) {
  const { batchId, month = getMonthOfDate(scope.today) } = request;
  const filter = {
    month,
    ...(batchId && { batchId }),
    ...(await buildStudentFilter(scope, 'studentId', request.search)),
  };
  const [page, totals] = await Promise.all([
    findPage(
      getCollection(scope, feeRecordCollection),
      { filter, sortField: 'balanceInr', direction: -1, fields: LISTED_RECORD_FIELDS },
      request,
    ),
    getCollection(scope, feeTotalsCollection).findOne({ month, batchId: batchId ?? null }),
  ]);
  const rows = page.items.map((record) => ({ ...addId(record), batchId: record.batchId ?? '' }));
  const items = (await addPayers(scope, await addBatchTitles(scope, rows))).map((row) => ({
    ...row,
    title: row.title || row.batchTitle,
  }));
  return {
    ...page,
    items: orderBy(items, ['balanceInr', 'sortName'], ['desc', 'asc']),
    dueInr: totals?.dueInr ?? 0,
    paidInr: totals?.paidInr ?? 0,
  };
}
