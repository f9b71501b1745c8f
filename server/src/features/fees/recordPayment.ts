import {
  formatReceiptNumber,
  getFinancialYear,
  type PaymentFields,
  type RecordedPayment,
} from '@tuition/core/fees';
import { sortBy } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { buildEntry, insertEntry } from './entries';
import { applyCredits, fillRecord, sumPaymentShare } from './ledger/allocations';
import { getById, type Ledger } from './ledger/Ledger';
import { readLedger } from './ledger/readLedgers';
import { openLedger, saveLedgers } from './ledger/saveLedgers';
import { ledgerEntryCollection, receiptCounterCollection } from './store';
import { addPaymentToValidity, saveValidity } from './validity';

/** The counter is part of the transaction, so a payment that fails leaves no gap. */
async function issueReceiptNumber(scope: WorkspaceScope, paidOn: string): Promise<string> {
  const financialYear = getFinancialYear(paidOn);
  const counter = await getCollection(scope, receiptCounterCollection).findOneAndUpdate(
    { financialYear },
    { $inc: { receiptCount: 1 }, $setOnInsert: { _id: `${scope.workspace._id}:${financialYear}` } },
    { upsert: true },
  );
  if (!counter) throw new Error(`Upserting the receipt counter of ${financialYear} returned no document`);
  return formatReceiptNumber(financialYear, counter.receiptCount);
}

function buildReceipt({ records, account }: Ledger, paymentId: string) {
  const lines = sortBy(records, ['dueOn'])
    .map((record) => ({ feeRecordId: record._id, amountInr: sumPaymentShare(record.allocations, paymentId) }))
    .filter((line) => line.amountInr > 0);
  return { lines, balanceInr: account.balanceInr };
}

/** Records money that staff received or a gateway verified. It must run in a serial transaction. */
export async function recordPayment(
  scope: WorkspaceScope,
  input: PaymentFields & { studentId: string; reference?: string },
): Promise<RecordedPayment> {
  const { studentId, feeRecordId, reference = null } = input;
  const entry = buildEntry(scope, 'payment', input);
  const paymentId = entry._id;
  const ledger = await openLedger(scope, studentId, feeRecordId ? { _id: feeRecordId } : undefined);

  const funds = [{ paymentId, amountInr: entry.amountInr }];
  ledger.account.credits.push(
    ...(feeRecordId ? fillRecord(getById(ledger.records, feeRecordId), funds) : funds),
  );
  applyCredits(ledger);
  const subscriptions = input.extendsValidity ? addPaymentToValidity(scope, ledger, paymentId) : [];
  await saveLedgers(scope, [ledger], [entry]);
  const extensions = await saveValidity(scope, subscriptions);

  // Reactivation bills the current month and pays it from this payment, which the receipt must show.
  const finalLedger =
    extensions.length > 0
      ? await readLedger(scope, studentId, { 'allocations.paymentId': paymentId })
      : ledger;
  const receiptNumber = await issueReceiptNumber(scope, entry.paidOn);
  await insertEntry(scope, {
    ...entry,
    reference,
    receiptNumber,
    receipt: buildReceipt(finalLedger, paymentId),
  });
  return { id: paymentId, receiptNumber, extensions };
}

/** True when a payment with that UPI reference or gateway id exists, even if it was reversed. */
export async function isReferenceRecorded(scope: WorkspaceScope, reference: string): Promise<boolean> {
  return (
    (await getCollection(scope, ledgerEntryCollection).findOne({ reference }, { fields: ['_id'] })) !== null
  );
}
