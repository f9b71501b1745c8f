import { getDateInZone, getMonthOfDate } from '@tuition/core/common';
import { getFeeStatus, type FeePurpose } from '@tuition/core/fees';
import type { MessageKey } from '@tuition/core/i18n';
import { memoize } from 'es-toolkit';
import { getCollection, getUserNames } from '../../access';
import { indexById } from '../../db';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { getBatchDefinitions } from '../batches';
import { studentCollection } from '../students';
import { getRecordTitle } from './getRecordTitle';
import { describeRecord } from './getStatement';
import { readLedgers } from './ledger/readLedgers';
import {
  feeAccountCollection,
  feeRecordCollection,
  ledgerEntryCollection,
  LISTED_ENTRY_FIELDS,
  LISTED_RECORD_FIELDS,
} from './store';

/** Both dates are inclusive. */
interface DateRange {
  fromDate: string;
  toDate: string;
}

const ALL_DATES: DateRange = { fromDate: '0000-01-01', toDate: '9999-12-31' };

function buildSheet(
  scope: WorkspaceScope,
  nameKey: MessageKey,
  columnKeys: MessageKey[],
  rows: Sheet['rows'],
): Sheet {
  const keys: MessageKey[] = ['fees.columns.student', 'fees.columns.rollNumber', ...columnKeys];
  return { name: scope.translate(nameKey), columns: keys.map((key) => scope.translate(key)), rows };
}

/** Returns a function that gives the cells with which every row starts. */
async function loadStudentCells(scope: WorkspaceScope): Promise<(studentId: string) => Cell[]> {
  const studentsById = indexById(
    await getCollection(scope, studentCollection).find({}, { fields: ['name', 'rollNumber'] }),
  );
  return (studentId) => {
    const student = studentsById.get(studentId);
    return [student?.name ?? null, student?.rollNumber ?? null];
  };
}

async function* generateDueRows(
  scope: WorkspaceScope,
  { fromDate, toDate }: DateRange,
): AsyncIterable<Cell[]> {
  const getStudentCells = await loadStudentCells(scope);
  const batchesById = await getBatchDefinitions(scope);
  const records = getCollection(scope, feeRecordCollection).iterate(
    {
      month: { $gte: getMonthOfDate(fromDate), $lte: getMonthOfDate(toDate) },
      dueOn: { $gte: fromDate, $lte: toDate },
    },
    { fields: LISTED_RECORD_FIELDS, sort: { month: 1 } },
  );
  // Translating the same few texts for every row would dominate the export's cost.
  const translateKey = memoize((key: MessageKey) => scope.translate(key));
  const getPurpose = memoize((record: FeePurpose) => describeRecord(scope, record), {
    getCacheKey: (record) => JSON.stringify(record),
  });
  for await (const record of records) {
    const { kind, instalment, month } = record;
    yield [
      ...getStudentCells(record.studentId),
      getPurpose({ kind, instalment, month, title: getRecordTitle(record, batchesById) }),
      { date: record.dueOn },
      record.dueInr,
      record.paidInr,
      record.isPosted ? record.balanceInr : 0,
      translateKey(`fees.statuses.${getFeeStatus(record)}`),
    ];
  }
}

/** The Balance column is 0 until a charge falls due, so that it adds up to what is owed. */
export function buildDuesSheet(scope: WorkspaceScope, range = ALL_DATES): Sheet {
  const columnKeys: MessageKey[] = [
    'fees.columns.purpose',
    'fees.columns.dueDate',
    'fees.columns.due',
    'fees.columns.paid',
    'fees.columns.balance',
    'fees.columns.status',
  ];
  return buildSheet(scope, 'fees.export.sheets.dues', columnKeys, generateDueRows(scope, range));
}

async function* generateEntryRows(
  scope: WorkspaceScope,
  { fromDate, toDate }: DateRange,
): AsyncIterable<Cell[]> {
  const getStudentCells = await loadStudentCells(scope);
  const translateKey = memoize((key: MessageKey) => scope.translate(key));
  const getStaffName = memoize(
    async (userId: string) => (await getUserNames(scope, [userId])).get(userId) ?? null,
  );
  const entries = getCollection(scope, ledgerEntryCollection).iterate(
    { paidOn: { $gte: fromDate, $lte: toDate } },
    { fields: LISTED_ENTRY_FIELDS, sort: { paidOn: 1, recordedAt: 1 } },
  );
  for await (const entry of entries) {
    yield [
      ...getStudentCells(entry.studentId),
      { date: entry.paidOn },
      translateKey(`fees.entryKinds.${entry.kind}`),
      entry.receiptNumber,
      entry.amountInr,
      translateKey(`fees.modes.${entry.mode}`),
      entry.reference,
      entry.note,
      entry.recordedBy ? await getStaffName(entry.recordedBy) : translateKey('fees.gateway'),
      { date: getDateInZone(entry.recordedAt, scope.workspace.timeZone) },
    ];
  }
}

/** Refunds and reversals are signed, so that the Amount column adds up to the money held. */
export function buildPaymentsSheet(scope: WorkspaceScope, range = ALL_DATES): Sheet {
  const columnKeys: MessageKey[] = [
    'fees.date',
    'fees.columns.type',
    'fees.columns.receiptNumber',
    'fees.columns.amount',
    'fees.mode',
    'fees.columns.reference',
    'fees.note',
    'fees.columns.recordedBy',
    'fees.columns.recordedOn',
  ];
  return buildSheet(scope, 'fees.export.sheets.payments', columnKeys, generateEntryRows(scope, range));
}

async function* generateTermsRows(scope: WorkspaceScope): AsyncIterable<Cell[]> {
  const accounts = await getCollection(scope, feeAccountCollection).find(
    { terms: { $elemMatch: { lastChange: { $ne: null } } } },
    { fields: ['_id'] },
  );
  const studentIds = accounts.map((account) => account._id);
  for (const { student, enrolments } of await readLedgers(scope, studentIds)) {
    for (const { batchTitle, terms } of enrolments) {
      const { ownFeeInr, concessionInr, lastChange } = terms;
      if (lastChange)
        yield [student.name, student.rollNumber, batchTitle, ownFeeInr, concessionInr, lastChange.reason];
    }
  }
}

export function buildTermsSheet(scope: WorkspaceScope): Sheet {
  const columnKeys: MessageKey[] = [
    'batches.batch',
    'fees.terms.ownFee',
    'fees.terms.concession',
    'fees.reason',
  ];
  return buildSheet(scope, 'fees.export.sheets.terms', columnKeys, generateTermsRows(scope));
}
