import { formatBatchTitle } from '@tuition/core/batches';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { batchCollection, type BatchDocument } from './store';

/** Outside a transaction, it reuses the guard's read of the request's batch. */
export async function getBatch(scope: WorkspaceScope, batchId: string): Promise<BatchDocument> {
  if (!scope.transaction && scope.requestedBatch?._id === batchId)
    return scope.requestedBatch as BatchDocument;
  return getCollection(scope, batchCollection).findOneOrThrow({ _id: batchId });
}

export function findBatches(scope: WorkspaceScope, batchIds: string[]): Promise<BatchDocument[]> {
  return getCollection(scope, batchCollection).find({ _id: { $in: [...new Set(batchIds)] } });
}

export async function addBatchTitles<Row extends { batchId: string }>(
  scope: WorkspaceScope,
  rows: Row[],
): Promise<(Row & { batchTitle: string })[]> {
  if (rows.length === 0) return [];
  const batches = await getCollection(scope, batchCollection).find(
    { _id: { $in: [...new Set(rows.map((row) => row.batchId))] } },
    { fields: ['subject', 'grade', 'name'] },
  );
  const titlesById = new Map(batches.map((batch) => [batch._id, formatBatchTitle(batch)]));
  return rows.map((row) => ({ ...row, batchTitle: titlesById.get(row.batchId) ?? '' }));
}
