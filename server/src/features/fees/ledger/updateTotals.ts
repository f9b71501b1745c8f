import { getMonthOfDate } from '@tuition/core/common';
import { getCollection } from '../../../access';
import { createId } from '../../../db';
import type { WorkspaceScope } from '../../../scope';
import { feeTotalsCollection, type FeeRecordDocument, type LedgerEntryDocument } from '../store';

export interface RecordChange {
  /** Undefined for a new record. */
  before: FeeRecordDocument | undefined;
  after: FeeRecordDocument;
}

/** Applies changed records and new entries to the monthly rollups, in one round trip. */
export async function updateTotals(
  scope: WorkspaceScope,
  changes: RecordChange[],
  entries: LedgerEntryDocument[],
): Promise<void> {
  const rollups = new Map<string, { batchId: string | null; month: string; $inc: Record<string, number> }>();

  function addAmounts(batchId: string | null, month: string, amounts: Record<string, number>): void {
    const key = `${batchId}:${month}`;
    const rollup = rollups.get(key) ?? { batchId, month, $inc: { dueInr: 0, paidInr: 0, collectedInr: 0 } };
    rollups.set(key, rollup);
    for (const [field, amountInr] of Object.entries(amounts)) {
      rollup.$inc[field] = (rollup.$inc[field] ?? 0) + amountInr;
    }
  }

  function addRecord(record: FeeRecordDocument | undefined, sign: 1 | -1): void {
    if (!record?.isPosted) return;
    const amounts = { dueInr: sign * record.dueInr, paidInr: sign * record.paidInr };
    if (record.batchId) addAmounts(record.batchId, record.month, amounts);
    addAmounts(null, record.month, {
      ...amounts,
      [`balanceByDueDate.${record.dueOn}`]: sign * record.balanceInr,
    });
  }

  for (const { before, after } of changes) {
    addRecord(before, -1);
    addRecord(after, 1);
  }
  for (const entry of entries)
    addAmounts(null, getMonthOfDate(entry.paidOn), { collectedInr: entry.amountInr });

  await getCollection(scope, feeTotalsCollection).bulkUpdate(
    Array.from(rollups.values(), ({ batchId, month, $inc }) => ({
      filter: { batchId, month },
      update: { $inc, $setOnInsert: { _id: createId() } },
      upsert: true,
    })),
  );
}
