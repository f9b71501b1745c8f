import { sortBy, sumBy } from 'es-toolkit';
import type { Allocation, FeeRecordDocument } from '../store';
import type { Ledger } from './Ledger';

export function sumAmounts(items: { amountInr: number }[]): number {
  return sumBy(items, (item) => item.amountInr);
}

export function sumPaymentShare(allocations: Allocation[], paymentId: string): number {
  return sumAmounts(allocations.filter((allocation) => allocation.paymentId === paymentId));
}

/** Splits `allocations` into the first `amountInr` rupees and the rest. */
export function splitAllocations(allocations: Allocation[], amountInr: number): [Allocation[], Allocation[]] {
  const head: Allocation[] = [];
  const tail: Allocation[] = [];
  let remainingInr = amountInr;
  for (const allocation of allocations) {
    const takenInr = Math.min(remainingInr, allocation.amountInr);
    remainingInr -= takenInr;
    if (takenInr > 0) head.push({ ...allocation, amountInr: takenInr });
    if (takenInr < allocation.amountInr)
      tail.push({ ...allocation, amountInr: allocation.amountInr - takenInr });
  }
  return [head, tail];
}

/** Fills `record` from `funds` up to its `dueInr`. Returns the surplus, which includes any above a lowered due. */
export function fillRecord(record: FeeRecordDocument, funds: Allocation[]): Allocation[] {
  const [allocations, surplus] = splitAllocations([...record.allocations, ...funds], record.dueInr);
  record.allocations = allocations;
  record.paidInr = sumAmounts(allocations);
  record.balanceInr = record.dueInr - record.paidInr;
  return surplus;
}

/** Returns the posted records that have a balance, oldest first. */
export function listOwedRecords(ledger: Ledger): FeeRecordDocument[] {
  const owedRecords = ledger.records.filter((record) => record.isPosted && record.balanceInr > 0);
  return sortBy(owedRecords, ['dueOn', 'createdAt', '_id']);
}

/** Spends the account's credit on its oldest dues. */
export function applyCredits(ledger: Ledger): void {
  for (const record of listOwedRecords(ledger)) {
    ledger.account.credits = fillRecord(record, ledger.account.credits);
  }
}

/** Takes a payment out of the credit and the loaded records. Returns the amount that it found. */
export function removePayment({ account, records }: Ledger, paymentId: string): number {
  const isOtherPayment = (allocation: Allocation) => allocation.paymentId !== paymentId;
  const allocations = [...account.credits, ...records.flatMap((record) => record.allocations)];
  account.credits = account.credits.filter(isOtherPayment);
  for (const record of records) {
    record.allocations = record.allocations.filter(isOtherPayment);
    fillRecord(record, []);
  }
  return sumPaymentShare(allocations, paymentId);
}
