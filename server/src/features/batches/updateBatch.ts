import type { BatchFields } from '@tuition/core/batches';
import { isEqual, xorWith } from 'es-toolkit';
import { getCollection } from '../../access';
import { createFieldError } from '../../errors';
import { emitEvent } from '../../events';
import { publishChange, resetSubscriptions } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { releaseUsage, reserveUsage } from '../workspaces';
import { renewBatchRevision } from './batchDefinitions';
import { getBatch } from './readBatches';
import { batchCollection } from './store';

export async function updateBatch(
  scope: WorkspaceScope,
  batchId: string,
  fields: BatchFields,
): Promise<void> {
  const batch = await getBatch(scope, batchId);
  if (fields.capacity < batch.activeCount) {
    throw createFieldError('capacity', 'batches.capacityBelowActive', { count: batch.activeCount });
  }
  if (fields.feeMonthlyInr !== batch.feeMonthlyInr) {
    await emitEvent(scope, 'batchFeeChanging', {
      batchId,
      previousFeeInr: batch.feeMonthlyInr,
      feeInr: fields.feeMonthlyInr,
    });
  }
  await getCollection(scope, batchCollection).updateOne({ _id: batchId }, { $set: fields });
  await renewBatchRevision(scope);
  if (xorWith(batch.schedule, fields.schedule, isEqual).length > 0) {
    await emitEvent(scope, 'batchScheduleChanged', {
      batchId,
      previousSchedule: batch.schedule,
      schedule: fields.schedule,
    });
  }
  publishChange(scope, [`batch:${batchId}`], ['batches', 'home']);
}

export async function setBatchArchived(
  scope: WorkspaceScope,
  batchId: string,
  archived: boolean,
): Promise<void> {
  const batch = await getBatch(scope, batchId);
  if (batch.archived === archived) return;
  if (archived) {
    await emitEvent(scope, 'batchArchived', { batchId });
    await releaseUsage(scope, 'batches', 1);
  } else {
    await reserveUsage(scope, 'batches', 1);
  }
  await getCollection(scope, batchCollection).updateOne({ _id: batchId }, { $set: { archived } });
  await renewBatchRevision(scope);
  resetSubscriptions(scope, [`staff:${scope.workspace._id}`]);
}
