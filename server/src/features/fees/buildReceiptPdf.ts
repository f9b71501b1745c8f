import { formatNumericDate, formatRupees, getDateInZone } from '@tuition/core/common';
import { buildReceiptFileName } from '@tuition/core/fees';
import { getUserNames } from '../../access';
import { renderPdf, type PdfBlock } from '../../documents/pdf';
import { createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { readLetterhead } from '../files';
import { getEntryWithReversal } from './entries';
import { describeRecord, toFeeRecord } from './getStatement';
import { sumAmounts } from './ledger/allocations';
import { getById } from './ledger/Ledger';
import { readLedger } from './ledger/readLedgers';

interface ReceiptParams {
  studentId: string;
  paymentId: string;
}

/** Returns what a receipt says. Throws a 404 error unless `paymentId` is a payment of that student. */
export async function getReceiptContent(scope: WorkspaceScope, { studentId, paymentId }: ReceiptParams) {
  const { translate } = scope;
  const { entry, reversal } = await getEntryWithReversal(scope, studentId, paymentId);
  const { receipt, receiptNumber } = entry;
  if (!receipt || !receiptNumber) throw createNotFoundError();
  const [ledger, namesByUserId] = await Promise.all([
    readLedger(scope, studentId, { _id: { $in: receipt.lines.map((line) => line.feeRecordId) } }),
    getUserNames(scope, [entry.recordedBy]),
  ]);

  const fields: [string, string][] = [
    [translate('fees.columns.receiptNumber'), receiptNumber],
    [translate('fees.date'), formatNumericDate(entry.paidOn)],
    [translate('fees.columns.student'), ledger.student.name],
    [translate('fees.columns.rollNumber'), ledger.student.rollNumber ?? ''],
    [translate('fees.mode'), translate(`fees.modes.${entry.mode}`)],
    [translate('fees.columns.reference'), entry.reference ?? ''],
    [translate('fees.columns.recordedBy'), namesByUserId.get(entry.recordedBy ?? '') ?? ''],
  ];
  const rows = receipt.lines.map(({ feeRecordId, amountInr }) => [
    describeRecord(scope, toFeeRecord(ledger, getById(ledger.records, feeRecordId))),
    formatRupees(amountInr),
  ]);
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
