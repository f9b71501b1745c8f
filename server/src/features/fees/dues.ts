import { getMonthOfDate } from '@tuition/core/common';
import { getCollection, type EnrolmentDocument } from '../../access';
import { createId, indexById } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { findBatches } from '../batches';
import { feeRecordCollection } from './store';

export async function createCurrentMonthDues(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
): Promise<void> {
  const batchesById = indexById(
    await findBatches(
      scope,
      enrolments.map(({ batchId }) => batchId),
    ),
  );
  await getCollection(scope, feeRecordCollection).bulkUpdate(
    enrolments.map(({ _id, studentId, batchId }) => {
      const dueInr = batchesById.get(batchId)?.feeMonthlyInr ?? 0;
      return {
        filter: { enrolmentId: _id, month: getMonthOfDate(scope.today) },
        update: {
          $setOnInsert: { _id: createId(), studentId, batchId, dueInr, paidInr: 0, balanceInr: dueInr },
        },
        upsert: true,
      };
    }),
  );
}

export async function getTotalDuesInr(scope: WorkspaceScope): Promise<number> {
  const [result] = await getCollection(scope, feeRecordCollection).aggregate<{ totalInr: number }>([
    { $match: { balanceInr: { $gt: 0 } } },
    { $group: { _id: null, totalInr: { $sum: '$balanceInr' } } },
  ]);
  return result?.totalInr ?? 0;
}
