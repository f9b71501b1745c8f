import { formatRupees } from '@tuition/core/common';
import type { TransferFields } from '@tuition/core/fees';
import { createFieldError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { buildEntry, insertEntry } from './entries';
import { splitAllocations, sumAmounts } from './ledger/allocations';
import { openLedger, saveLedgers } from './ledger/saveLedgers';
import { saveValidity, withdrawFromValidity } from './validity';

/** Pays out credit. Money that paid a due becomes credit once that due is waived or reduced. */
export async function recordRefund(
  scope: WorkspaceScope,
  input: TransferFields & { studentId: string },
): Promise<string> {
  const entry = buildEntry(scope, 'refund', { ...input, amountInr: -input.amountInr });
  const ledger = await openLedger(scope, input.studentId);
  const creditInr = sumAmounts(ledger.account.credits);
  if (input.amountInr > creditInr) {
    throw createFieldError('amountInr', 'fees.refund.limit', { amount: formatRupees(creditInr) });
  }

  const [keptCredits, refundedCredits] = splitAllocations(
    ledger.account.credits,
    creditInr - input.amountInr,
  );
  ledger.account.credits = keptCredits;
  const subscriptions = withdrawFromValidity(ledger, refundedCredits);
  await saveLedgers(scope, [ledger], [entry]);
  await saveValidity(scope, subscriptions);
  await insertEntry(scope, { ...entry, refundedCredits });
  return entry._id;
}
