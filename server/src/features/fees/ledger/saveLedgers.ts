import { formatRupees } from '@tuition/core/common';
import { groupBy, isEqual, partition, pickBy, sumBy } from 'es-toolkit';
import { getCollection } from '../../../access';
import { publishChange, type Channel } from '../../../realtime';
import type { WorkspaceScope } from '../../../scope';
import { queueNotifications } from '../../notifications';
import {
  feeAccountCollection,
  feeRecordCollection,
  type FeeRecordDocument,
  type LedgerEntryDocument,
} from '../store';
import { requireAdmittedStudent, type Ledger } from './Ledger';
import { readLedger, readLedgers, type RecordFilter } from './readLedgers';
import { settleLedger } from './settleLedger';
import { updateTotals, type RecordChange } from './updateTotals';

function listRecordChanges({ records, storedRecordsById }: Ledger): RecordChange[] {
  return records
    .map((record) => ({ before: storedRecordsById.get(record._id), after: record }))
    .filter(({ before, after }) => !isEqual(before, after));
}

function pickChangedFields({ before, after }: RecordChange): Partial<FeeRecordDocument> {
  return pickBy(after, (value, field) => value !== before?.[field]);
}

async function notifyOfNewDues(scope: WorkspaceScope, changes: RecordChange[]): Promise<void> {
  const postings = changes.filter(
    ({ before, after }) => !before?.isPosted && after.isPosted && after.balanceInr > 0,
  );
  const dues = Object.entries(groupBy(postings, ({ after }) => after.studentId)).map(
    ([studentId, studentPostings]) => ({
      studentId,
      amount: formatRupees(sumBy(studentPostings, ({ after }) => after.balanceInr)),
    }),
  );
  await queueNotifications(
    scope,
    Object.entries(groupBy(dues, (due) => due.amount)).map(([amount, equalDues]) => ({
      kind: 'fees',
      audience: { type: 'students', studentIds: equalDues.map((due) => due.studentId) },
      message: { key: 'fees.notifications.due', params: { amount } },
      path: '/fees',
    })),
  );
}

/** Settles and writes ledgers with their rollups. `newEntries` are counted here, and inserted by the caller. */
export async function saveLedgers(
  scope: WorkspaceScope,
  ledgers: Ledger[],
  newEntries: LedgerEntryDocument[] = [],
): Promise<void> {
  if (!scope.transaction) throw new Error('saveLedgers requires a scope with a transaction');
  if (ledgers.length === 0) return;
  for (const ledger of ledgers) settleLedger(scope, ledger);

  const accounts = ledgers.map(({ account }) => ({ ...account, version: account.version + 1 }));
  const [newAccounts, storedAccounts] = partition(accounts, (account) => account.version === 1);
  await getCollection(scope, feeAccountCollection).insertMany(newAccounts);
  await getCollection(scope, feeAccountCollection).bulkUpdate(
    storedAccounts.map((account) => ({ filter: { _id: account._id }, update: { $set: account } })),
  );

  const changes = ledgers.flatMap(listRecordChanges);
  const [insertions, updates] = partition(changes, ({ before }) => before === undefined);
  await getCollection(scope, feeRecordCollection).insertMany(insertions.map(({ after }) => after));
  await getCollection(scope, feeRecordCollection).bulkUpdate(
    updates.map((change) => ({
      filter: { _id: change.after._id },
      update: { $set: pickChangedFields(change) },
    })),
  );
  await updateTotals(scope, changes, newEntries);
  await notifyOfNewDues(scope, changes);

  const studentChannels = accounts.map(({ _id }): Channel => `student:${_id}`);
  publishChange(scope, [`staff:${scope.workspace._id}`, ...studentChannels], ['fees', 'home']);
}

/** Reads one ledger for a change. Anything that fell due is posted first, at the terms that applied then. */
export async function openLedger(
  scope: WorkspaceScope,
  studentId: string,
  extraRecords?: RecordFilter,
): Promise<Ledger> {
  const ledger = await readLedger(scope, studentId, extraRecords);
  requireAdmittedStudent(ledger);
  settleLedger(scope, ledger);
  return ledger;
}

/** Opens the ledger of each item's student, calls `applyItem` on it, and saves them all in bulk. */
export async function updateLedgers<Item extends { studentId: string }>(
  scope: WorkspaceScope,
  items: Item[],
  applyItem: (ledger: Ledger, item: Item) => void,
  extraRecords?: RecordFilter,
): Promise<void> {
  const itemsByStudentId = groupBy(items, (item) => item.studentId);
  const ledgers = await readLedgers(scope, Object.keys(itemsByStudentId), extraRecords);
  for (const ledger of ledgers) {
    settleLedger(scope, ledger);
    for (const item of itemsByStudentId[ledger.student._id] ?? []) applyItem(ledger, item);
  }
  await saveLedgers(scope, ledgers);
}
