import { formatBatchTitle } from '@tuition/core/batches';
import { getCollection, workspaceCollection } from '../../access';
import { createId, indexById, RevisionCache } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { batchCollection, type BatchDocument } from './store';

const DEFINITION_FIELDS = [
  'subject',
  'grade',
  'name',
  'colorIndex',
  'schedule',
  'archived',
  'createdAt',
] as const;

/** The fields of a batch that change only when staff create, edit or archive it. */
export type BatchDefinition = Pick<BatchDocument, '_id' | (typeof DEFINITION_FIELDS)[number]>;
export type BatchDefinitions = ReadonlyMap<string, BatchDefinition>;

const definitionCache = new RevisionCache<BatchDefinitions>();

async function readDefinitions(scope: WorkspaceScope): Promise<BatchDefinitions> {
  return indexById(
    await getCollection(scope, batchCollection).find(
      {},
      { fields: DEFINITION_FIELDS, sort: { archived: 1, _id: 1 } },
    ),
  );
}

/** Returns every batch of the workspace by id. Outside a transaction it seldom needs a read. */
export function getBatchDefinitions(scope: WorkspaceScope): Promise<BatchDefinitions> {
  if (scope.transaction) return readDefinitions(scope);
  const { _id, batchRevision = '' } = scope.workspace;
  return definitionCache.getValue(_id, batchRevision, () => readDefinitions(scope));
}

/** Call it in every transaction that changes a `BatchDefinition`, so that each process reads them again. */
export async function renewBatchRevision(scope: WorkspaceScope): Promise<void> {
  await getCollection(scope, workspaceCollection).updateOne({}, { $set: { batchRevision: createId() } });
}

export async function findBatchDefinitions(
  scope: WorkspaceScope,
  batchIds: string[],
): Promise<BatchDefinition[]> {
  const definitions = await getBatchDefinitions(scope);
  return [...new Set(batchIds)].flatMap((batchId) => definitions.get(batchId) ?? []);
}

export function findBatchTitle(definitions: BatchDefinitions, batchId: string | null): string | null {
  const batch = batchId && definitions.get(batchId);
  return batch ? formatBatchTitle(batch) : null;
}

export async function addBatchTitles<Row extends { batchId: string }>(
  scope: WorkspaceScope,
  rows: Row[],
): Promise<(Row & { batchTitle: string })[]> {
  const definitions = await getBatchDefinitions(scope);
  return rows.map((row) => ({ ...row, batchTitle: findBatchTitle(definitions, row.batchId) ?? '' }));
}
