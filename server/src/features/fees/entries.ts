import { formatRupees } from '@tuition/core/common';
import type { TransferFields } from '@tuition/core/fees';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createFieldError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { ledgerEntryCollection, type LedgerEntryDocument } from './store';

export function buildEntry(
  scope: WorkspaceScope,
  kind: LedgerEntryDocument['kind'],
  { studentId, amountInr, mode, paidOn, note }: TransferFields & { studentId: string },
): LedgerEntryDocument {
  if (paidOn > scope.today) throw createFieldError('paidOn', 'fees.futureDate');
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    kind,
    studentId,
    amountInr,
    mode,
    paidOn,
    note,
    receiptNumber: null,
    reference: null,
    collectedBy: scope.userId,
    recordedBy: scope.userId,
    recordedAt: scope.now,
  };
}

export async function insertEntry(scope: WorkspaceScope, entry: LedgerEntryDocument): Promise<void> {
  await getCollection(scope, ledgerEntryCollection).insertOne(entry);
  const params = { amount: formatRupees(Math.abs(entry.amountInr)), number: entry.receiptNumber ?? '' };
  await recordActivity(scope, [
    {
      category: 'money',
      studentId: entry.studentId,
      message: { key: `fees.activity.${entry.kind}`, params },
    },
  ]);
}

/** Matches one of a student's entries, and its reversal if it has one. */
export function buildEntryWithReversalFilter(studentId: string, entryId: string) {
  return { studentId, $or: [{ _id: entryId }, { reversedEntryId: entryId }] };
}
