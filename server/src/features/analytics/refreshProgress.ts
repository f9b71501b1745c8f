import { hasPlanFeature } from '@tuition/core/workspaces';
import { isEqual, uniq } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import { createId, indexById } from '../../db';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { batchCollection, type BatchDocument } from '../batches';
import { computeProgress } from './computeProgress';
import {
  batchProgressCollection,
  progressChangeCollection,
  studentProgressCollection,
  type StudentProgressDocument,
} from './store';
import { sumStudentProgress } from './studentProgress';

interface BatchFilter {
  _id?: string | { $in: string[] };
}

/** Replaces the batch's rows, and the totals of each student who had or has one. */
async function replaceBatchRows(
  scope: WorkspaceScope,
  batchId: string,
  batchRows: StudentProgressDocument[],
) {
  const collection = getCollection(scope, studentProgressCollection);
  const previousRows = await collection.find({ batchId }, { fields: ['studentId'] });
  const studentIds = uniq([...previousRows, ...batchRows].map((row) => row.studentId));
  const storedRows = await collection.find({ studentId: { $in: studentIds } });

  const otherBatchRows = storedRows.filter((row) => row.batchId !== null && row.batchId !== batchId);
  const perBatchRows = [...otherBatchRows, ...batchRows];
  const rows = [...perBatchRows, ...sumStudentProgress(scope.workspace._id, perBatchRows)];

  const rowsById = indexById(rows);
  const storedRowsById = indexById(storedRows);
  const outdatedIds = storedRows.filter((row) => !isEqual(row, rowsById.get(row._id))).map(({ _id }) => _id);
  await collection.deleteMany({ _id: { $in: outdatedIds } });
  await collection.insertMany(rows.filter((row) => !isEqual(row, storedRowsById.get(row._id))));
}

/** Reads the totals of the batches that match `batchFilter`, and which of them need a refresh. */
export async function readBatchProgress(scope: WorkspaceScope, batchFilter: BatchFilter) {
  const [batches, storedProgress, changes] = await Promise.all([
    getCollection(scope, batchCollection).find(batchFilter, {
      fields: ['archived'],
      sort: { archived: 1, _id: 1 },
    }),
    getCollection(scope, batchProgressCollection).find(batchFilter, { fields: ['totals', 'expiresAt'] }),
    getCollection(scope, progressChangeCollection).aggregate<{ _id: string }>([
      { $group: { _id: '$batchId' } },
    ]),
  ]);
  const progressByBatchId = indexById(storedProgress);
  const changedBatchIds = new Set(changes.map(({ _id }) => _id));
  return batches.map(({ _id, archived }) => {
    const progress = progressByBatchId.get(_id);
    const isExpired =
      !progress || (progress.expiresAt === null ? !archived : progress.expiresAt <= scope.now);
    return { _id, archived, totals: progress?.totals, isOutdated: isExpired || changedBatchIds.has(_id) };
  });
}

/** A change that commits after the transaction began keeps its mark, because the deletion cannot see it. */
async function refreshBatch(
  scope: WorkspaceScope,
  { _id, archived }: Pick<BatchDocument, '_id' | 'archived'>,
): Promise<void> {
  await getCollection(scope, progressChangeCollection).deleteMany({ batchId: _id });
  const { totals, rows, expiresAt } = await computeProgress(scope, _id);
  await replaceBatchRows(scope, _id, rows);
  await getCollection(scope, batchProgressCollection).updateOne(
    { _id },
    { $set: { totals, expiresAt: archived ? null : expiresAt }, $inc: { version: 1 } },
    { upsert: true },
  );
}

/** Refreshes the outdated batches that match `batchFilter`. A workspace's refreshes run in turn, so none is repeated. */
export function refreshProgress(scope: WorkspaceScope, batchFilter: BatchFilter): Promise<void> {
  return scope.runtime.writeQueue.runTask(`progress:${scope.workspace._id}`, async () => {
    for (const batch of await readBatchProgress(scope, batchFilter)) {
      if (batch.isOutdated)
        await runTransaction(scope, (transactionScope) => refreshBatch(transactionScope, batch));
    }
  });
}

/** A plan without analytics keeps no rollup, so it marks nothing. */
export async function markProgressChanged(scope: WorkspaceScope, batchIds: string[]): Promise<void> {
  if (!hasPlanFeature(scope.workspace.plan, 'analytics')) return;
  await getCollection(scope, progressChangeCollection).insertDeferred(
    uniq(batchIds).map((batchId) => ({ _id: createId(), batchId })),
  );
}

/** Makes every batch outdated. The students' rows stay until their batch is refreshed. */
export async function discardProgress(scope: WorkspaceScope): Promise<void> {
  await getCollection(scope, batchProgressCollection).deleteMany({});
  await getCollection(scope, progressChangeCollection).deleteMany({});
}

/** A request refreshes what it needs too. This job leaves it only the changes of the last minute. */
export const refreshProgressJob: Job = {
  name: 'refresh-progress',
  intervalSeconds: 60,
  async run(scope) {
    const groupByWorkspace = { $group: { _id: '$workspaceId' } };
    const workspaces = await Promise.all([
      getUnscopedCollection(scope, progressChangeCollection).aggregate<{ _id: string }>([groupByWorkspace]),
      getUnscopedCollection(scope, batchProgressCollection).aggregate<{ _id: string }>([
        { $match: { expiresAt: { $lte: scope.now } } },
        groupByWorkspace,
      ]),
    ]);
    await runInEachWorkspace(
      scope.runtime,
      workspaces.flat().map(({ _id }) => _id),
      (workspaceScope) =>
        hasPlanFeature(workspaceScope.workspace.plan, 'analytics')
          ? refreshProgress(workspaceScope, {})
          : discardProgress(workspaceScope),
    );
  },
};
