import { getCollection } from '../../access';
import { createError, createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { buildEntry, buildEntryWithReversalFilter, insertEntry } from './entries';
import { removePayment } from './ledger/allocations';
import { getById, type Ledger } from './ledger/Ledger';
import { openLedger, saveLedgers } from './ledger/saveLedgers';
import { ledgerEntryCollection, type LedgerEntryDocument } from './store';
import { saveValidity, withdrawFromValidity } from './validity';

function undoPayment(ledger: Ledger, { _id: paymentId, amountInr }: LedgerEntryDocument) {
  if (removePayment(ledger, paymentId) < amountInr)
    throw createError('CONFLICT', 'fees.reversal.partlyRefunded');
  return withdrawFromValidity(ledger, [{ paymentId, amountInr }]);
}

function undoRefund(ledger: Ledger, { refundedCredits = [] }: LedgerEntryDocument) {
  ledger.account.credits.push(...refundedCredits);
  const restorations = refundedCredits.map((credit) => ({ ...credit, amountInr: -credit.amountInr }));
  return withdrawFromValidity(ledger, restorations);
}

/** Cancels a mistaken payment or refund with an opposite entry on the same date. */
export async function reverseEntry(
  scope: WorkspaceScope,
  { studentId, entryId, reason }: { studentId: string; entryId: string; reason: string },
): Promise<string> {
  const entries = await getCollection(scope, ledgerEntryCollection).find(
    buildEntryWithReversalFilter(studentId, entryId),
  );
  const entry = getById(entries, entryId);
  if (entry.kind === 'reversal') throw createNotFoundError();
  if (entries.some(({ kind }) => kind === 'reversal'))
    throw createError('CONFLICT', 'fees.reversal.alreadyReversed');

  const reversal = {
    ...buildEntry(scope, 'reversal', { ...entry, amountInr: -entry.amountInr, note: reason }),
    receiptNumber: entry.receiptNumber,
    collectedBy: entry.collectedBy,
    reversedEntryId: entryId,
  };
  const ledger = await openLedger(scope, studentId, { 'allocations.paymentId': entryId });
  const subscriptions = entry.kind === 'payment' ? undoPayment(ledger, entry) : undoRefund(ledger, entry);
  await saveLedgers(scope, [ledger], [reversal]);
  await saveValidity(scope, subscriptions);
  await insertEntry(scope, reversal);
  return reversal._id;
}
