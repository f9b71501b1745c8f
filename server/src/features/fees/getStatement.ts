import { isOpenStatus } from '@tuition/core/enrolments';
import { describeFeeRecord, type FeePurpose } from '@tuition/core/fees';
import { orderBy } from 'es-toolkit';
import { getCollection, getUserNames } from '../../access';
import { addId } from '../../db';
import type { Scope, WorkspaceScope } from '../../scope';
import { listOwedRecords, sumAmounts } from './ledger/allocations';
import { getById, getNetFeeInr, type Ledger } from './ledger/Ledger';
import { readLedger } from './ledger/readLedgers';
import {
  feeAccountCollection,
  ledgerEntryCollection,
  LISTED_ENTRY_FIELDS,
  type FeeRecordDocument,
  type StaffChange,
} from './store';
import { listRenewals } from './validity';

/** Says what a record is for, in text that the server renders. */
export function describeRecord(scope: Scope, record: FeePurpose): string {
  return describeFeeRecord(record, scope.translate);
}

export function toFeeRecord(ledger: Ledger, record: FeeRecordDocument) {
  const title = record.enrolmentId ? getById(ledger.enrolments, record.enrolmentId).batchTitle : record.title;
  return { ...addId(record), title };
}

async function readStatement(scope: WorkspaceScope, studentId: string) {
  const [ledger, entries] = await Promise.all([
    readLedger(scope, studentId, {}),
    getCollection(scope, ledgerEntryCollection).find(
      { studentId },
      { fields: [...LISTED_ENTRY_FIELDS, 'reversedEntryId'] },
    ),
  ]);
  const reversedIds = new Set(entries.map((entry) => entry.reversedEntryId));
  const statement = {
    balanceInr: ledger.account.balanceInr,
    creditInr: sumAmounts(ledger.account.credits),
    owingSince: ledger.account.owingSince,
    renewalInr: sumAmounts(listRenewals(scope, ledger)),
    records: orderBy(ledger.records, ['dueOn', 'createdAt'], ['desc', 'desc']).map((record) =>
      toFeeRecord(ledger, record),
    ),
    entries: orderBy(entries, ['paidOn', 'recordedAt'], ['desc', 'desc']).map((entry) => ({
      ...addId(entry),
      isReversed: reversedIds.has(entry._id),
    })),
  };
  return { ledger, statement };
}

/**
 * Returns a student's dues and entries, newest first, outside a transaction. An entry's `note` and a record's
 * `adjustments` are for staff only.
 */
export async function getStatement(scope: WorkspaceScope, studentId: string) {
  return (await readStatement(scope, studentId)).statement;
}

export async function getStaffStatement(scope: WorkspaceScope, studentId: string) {
  const { ledger, statement } = await readStatement(scope, studentId);
  const namesByUserId = await getUserNames(scope, [
    ...statement.entries.map((entry) => entry.recordedBy),
    ...statement.records.flatMap((record) => [record.createdBy, ...record.adjustments.map(({ by }) => by)]),
    ...ledger.account.terms.map((terms) => terms.lastChange?.by ?? null),
  ]);
  const getName = (userId: string | null) => userId && (namesByUserId.get(userId) ?? '');
  const addName = <Change extends StaffChange>(change: Change) => ({ ...change, byName: getName(change.by) });

  return {
    ...statement,
    studentName: ledger.student.name,
    phone: ledger.student.guardianPhone ?? ledger.student.phone,
    terms: ledger.enrolments
      .filter(({ status, isBatchArchived }) => isOpenStatus(status) && !isBatchArchived)
      .map((enrolment) => ({
        ...enrolment,
        ...enrolment.terms,
        netFeeInr: getNetFeeInr(enrolment),
        lastChange: enrolment.terms.lastChange && addName(enrolment.terms.lastChange),
      })),
    records: statement.records.map((record) => ({
      ...record,
      createdByName: getName(record.createdBy),
      adjustments: record.adjustments.map(addName),
    })),
    entries: statement.entries.map((entry) => ({ ...entry, recordedByName: getName(entry.recordedBy) })),
  };
}

export async function getBalanceInr(scope: WorkspaceScope, studentId: string): Promise<number> {
  const account = await getCollection(scope, feeAccountCollection).findOne(
    { _id: studentId },
    { fields: ['balanceInr'] },
  );
  return account?.balanceInr ?? 0;
}

/** Returns what to ask a payer for now: the balance, or with nothing owed, the renewal of an ending validity. */
export async function getBill(scope: WorkspaceScope, studentId: string) {
  const ledger = await readLedger(scope, studentId);
  const dueLines = listOwedRecords(ledger).map((record) => ({
    purpose: describeRecord(scope, toFeeRecord(ledger, record)),
    amountInr: record.balanceInr,
  }));
  const renewalLines = listRenewals(scope, ledger).map(({ batchTitle, amountInr }) => ({
    purpose: scope.translate('fees.renewalOf', { batch: batchTitle }),
    amountInr,
  }));
  const lines = dueLines.length > 0 ? dueLines : renewalLines;
  return { studentName: ledger.student.name, amountInr: sumAmounts(lines), lines };
}
export type Bill = Awaited<ReturnType<typeof getBill>>;
