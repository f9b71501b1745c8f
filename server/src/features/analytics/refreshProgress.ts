import { PAID_PLANS } from '@tuition/core/plans';
import { hasPlanFeature } from '@tuition/core/workspaces';
import { isEqual, uniq } from 'es-toolkit';
import { getCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import { indexById } from '../../db';
import type { Job } from '../../jobs/job';
import type { Scope, WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { batchCollection } from '../batches';
import { computeProgress } from './computeProgress';
import { studentProgressCollection, type StudentProgressDocument } from './store';
import { sumStudentProgress } from './studentProgress';

/** An archived batch has no active students, so time alone cannot change its rows. */
function buildExpiredFilter({ now }: Scope) {
  return { $or: [{ progressExpiresAt: null }, { archived: false, progressExpiresAt: { $lte: now } }] };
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

async function refreshBatch(scope: WorkspaceScope, batchId: string): Promise<void> {
  const batches = getCollection(scope, batchCollection);
  // Another request or process may have refreshed it meanwhile.
  if (!(await batches.findOne({ _id: batchId, ...buildExpiredFilter(scope) }, { fields: ['_id'] }))) return;
  const { progress, rows, expiresAt } = await computeProgress(scope, batchId);
  await replaceBatchRows(scope, batchId, rows);
  await batches.updateOne({ _id: batchId }, { $set: { progress, progressExpiresAt: expiresAt } });
}

export async function listExpiredBatchIds(
  scope: WorkspaceScope,
  batchFilter: object = {},
): Promise<string[]> {
  const batches = await getCollection(scope, batchCollection).find(
    { ...batchFilter, ...buildExpiredFilter(scope) },
    { fields: ['_id'] },
  );
  return batches.map(({ _id }) => _id);
}

export async function refreshProgress(scope: WorkspaceScope, batchIds: string[]): Promise<void> {
  for (const batchId of batchIds)
    await runSerialTransaction(scope, (transactionScope) => refreshBatch(transactionScope, batchId));
}

/** A request refreshes what it needs too. This job leaves it only the changes of the last minute. */
export const refreshProgressJob: Job = {
  name: 'refresh-progress',
  intervalSeconds: 60,
  async run(scope) {
    const workspaces = await getUnscopedCollection(scope, workspaceCollection).find(
      { plan: { $in: PAID_PLANS.filter((plan) => hasPlanFeature(plan, 'analytics')) } },
      { fields: ['_id'] },
    );
    const expiredBatches = await getUnscopedCollection(scope, batchCollection).find(
      { workspaceId: { $in: workspaces.map(({ _id }) => _id) }, ...buildExpiredFilter(scope) },
      { fields: ['workspaceId'] },
    );
    await runInEachWorkspace(
      scope.runtime,
      expiredBatches.map(({ workspaceId }) => workspaceId),
      async (workspaceScope) => refreshProgress(workspaceScope, await listExpiredBatchIds(workspaceScope)),
    );
  },
};
