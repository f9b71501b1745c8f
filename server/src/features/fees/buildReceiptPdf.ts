import { formatNumericDate, formatRupees, getDateInZone } from '@tuition/core/common';
import { buildReceiptFileName } from '@tuition/core/fees';
import { getCollection, joinUserNames } from '../../access';
import { findJoined } from '../../db';
import { renderPdf, type PdfBlock } from '../../documents/pdf';
import { createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { getBatchDefinitions } from '../batches';
import { readLetterhead } from '../files';
import { studentCollection } from '../students';
import { buildEntryWithReversalFilter } from './entries';
import { getRecordTitle } from './getRecordTitle';
import { describeRecord } from './getStatement';
import { sumAmounts } from './ledger/allocations';
import { getById } from './ledger/Ledger';
import {
  feeRecordCollection,
  ledgerEntryCollection,
  LISTED_ENTRY_FIELDS,
  LISTED_RECORD_FIELDS,
} from './store';

interface ReceiptParams {
  studentId: string;
  paymentId: string;
}

function readReceiptDocuments(scope: WorkspaceScope, { studentId, paymentId }: ReceiptParams) {
  return findJoined(getCollection(scope, ledgerEntryCollection), {
    filter: buildEntryWithReversalFilter(studentId, paymentId),
    fields: [...LISTED_ENTRY_FIELDS, 'receipt'],
    joins: {
      students: { from: studentCollection, localField: 'studentId', fields: ['name', 'rollNumber'] },
      records: {
        from: feeRecordCollection,
        localField: 'receipt.lines.feeRecordId',
        fields: LISTED_RECORD_FIELDS,
      },
      users: joinUserNames('recordedBy'),
    },
  });
}

/** Returns what a receipt says. Throws a 404 error unless `paymentId` is a payment of that student. */
export async function getReceiptContent(scope: WorkspaceScope, params: ReceiptParams) {
  const { translate } = scope;
  const [{ rows: entries, joined }, batches] = await Promise.all([
    readReceiptDocuments(scope, params),
    getBatchDefinitions(scope),
  ]);
  const entry = getById(entries, params.paymentId);
  const reversal = entries.find(({ kind }) => kind === 'reversal');
  const student = joined.students.get(entry.studentId);
  const { receipt, receiptNumber } = entry;
  if (!student || !receipt || !receiptNumber) throw createNotFoundError();

  const fields: [string, string][] = [
    [translate('fees.columns.receiptNumber'), receiptNumber],
    [translate('fees.date'), formatNumericDate(entry.paidOn)],
    [translate('fees.columns.student'), student.name],
    [translate('fees.columns.rollNumber'), student.rollNumber ?? ''],
    [translate('fees.mode'), translate(`fees.modes.${entry.mode}`)],
    [translate('fees.columns.reference'), entry.reference ?? ''],
    [translate('fees.columns.recordedBy'), joined.users.get(entry.recordedBy ?? '')?.name ?? ''],
  ];
  const rows = receipt.lines.map(({ feeRecordId, amountInr }) => {
    const record = getById([...joined.records.values()], feeRecordId);
    return [
      describeRecord(scope, { ...record, title: getRecordTitle(record, batches) }),
      formatRupees(amountInr),
    ];
  });
  const advanceInr = entry.amountInr - sumAmounts(receipt.lines);
  if (advanceInr > 0) rows.push([translate('fees.statement.advance'), formatRupees(advanceInr)]);

  const blocks: PdfBlock[] = [
    { type: 'fields', fields: fields.filter(([, value]) => value !== '') },
    {
      type: 'table',
      columns: [
        { title: translate('fees.columns.purpose'), flex: 2.5 },
        { title: translate('fees.columns.amount'), alignsRight: true },
      ],
      rows,
      totalRow: [translate('fees.receipt.total'), formatRupees(entry.amountInr)],
    },
    {
      type: 'paragraph',
      text: translate('fees.receipt.balanceAfter', { amount: formatRupees(receipt.balanceInr) }),
    },
    { type: 'paragraph', text: translate('fees.receipt.footer'), color: 'muted' },
  ];
  if (reversal) {
    const date = formatNumericDate(getDateInZone(reversal.recordedAt, scope.workspace.timeZone));
    blocks.unshift({
      type: 'paragraph',
      text: translate('fees.receipt.cancelled', { date }),
      color: 'danger',
    });
  }
  return { receiptNumber, blocks };
}

/** Builds the file for `createDownloadResponse`. Throws a 404 error unless it is that student's payment. */
export async function buildReceiptPdf(scope: WorkspaceScope, params: ReceiptParams) {
  const [{ receiptNumber, blocks }, letterhead] = await Promise.all([
    getReceiptContent(scope, params),
    readLetterhead(scope),
  ]);
  const body = await renderPdf({
    title: scope.translate('fees.receipt.title'),
    letterhead,
    pageSize: 'A5',
    blocks,
  });
  return { name: buildReceiptFileName(receiptNumber), mime: 'application/pdf', body };
}
