import { canAccessBatch } from '@tuition/core/access';
import { zip } from 'es-toolkit';
import { buildBatchAccessFilter, getCollection, type MemberDocument } from '../../access';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { getBatchDefinitions, type BatchDefinition } from './batchDefinitions';
import { batchCollection, type BatchDocument } from './store';

/** Returns the request's batch as the guard read it, before any transaction: never enforce a limit on it. */
export function getRequestedBatch({ requestedBatch }: WorkspaceScope): BatchDocument {
  if (!requestedBatch) throw new Error('getRequestedBatch requires a request with a batchId');
  return requestedBatch as BatchDocument;
}

export function getBatch(scope: WorkspaceScope, batchId: string): Promise<BatchDocument> {
  return getCollection(scope, batchCollection).findOneOrThrow({ _id: batchId });
}

export function findBatches(scope: WorkspaceScope, batchIds: string[]): Promise<BatchDocument[]> {
  return getCollection(scope, batchCollection).find({ _id: { $in: [...new Set(batchIds)] } });
}

/** Lists the batches that are not archived, oldest first: all of them, or those that `member` reaches. */
export async function listRunningBatches(
  scope: WorkspaceScope,
  member?: MemberDocument,
): Promise<BatchDefinition[]> {
  const definitions = await getBatchDefinitions(scope);
  return [...definitions.values()].filter(
    ({ _id, archived }) => !archived && (!member || canAccessBatch(member, _id)),
  );
}

/** Counts the students of the running batches that the caller reaches. */
export async function countSeats(scope: StaffScope) {
  const [totals] = await getCollection(scope, batchCollection).aggregate<{
    batchIds: string[];
    activeCounts: number[];
    pendingCount: number;
  }>([
    { $match: { archived: false, ...buildBatchAccessFilter(scope.member, '_id') } },
    {
      // Two arrays are much cheaper to decode than a document per batch.
      $group: {
        _id: null,
        batchIds: { $push: '$_id' },
        activeCounts: { $push: '$activeCount' },
        pendingCount: { $sum: '$pendingCount' },
      },
    },
  ]);
  return {
    activeCountsByBatchId: new Map(totals && zip(totals.batchIds, totals.activeCounts)),
    pendingCount: totals?.pendingCount ?? 0,
  };
}

export type SeatCounts = Awaited<ReturnType<typeof countSeats>>;
