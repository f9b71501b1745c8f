import { randomInt } from 'node:crypto';
import type { BatchFields } from '@tuition/core/batches';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@tuition/core/joining';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { resetSubscriptions } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { reserveUsage } from '../workspaces';
import { renewBatchRevision } from './batchDefinitions';
import { batchCollection, type BatchDocument } from './store';

/** There are 2^40 codes. The unique index rejects the rare collision. */
export function generateJoinCode(): string {
  return Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
}

export async function createBatch(scope: WorkspaceScope, fields: BatchFields): Promise<BatchDocument> {
  await reserveUsage(scope, 'batches', 1);
  const batches = getCollection(scope, batchCollection);
  const batch: BatchDocument = {
    ...fields,
    _id: createId(),
    workspaceId: scope.workspace._id,
    joinCode: generateJoinCode(),
    archived: false,
    colorIndex: await batches.countDocuments({}),
    activeCount: 0,
    pendingCount: 0,
    createdAt: scope.now,
  };
  await batches.insertOne(batch);
  await renewBatchRevision(scope);
  resetSubscriptions(scope, [`staff:${scope.workspace._id}`]);
  return batch;
}
