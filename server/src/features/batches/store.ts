import type { BatchFields } from '@tuition/core/batches';
import { BATCH_COLLECTION_NAME } from '../../access';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface BatchDocument extends TenantDocument, BatchFields {
  joinCode: string;
  archived: boolean;
  colorIndex: number;
  /** The number of enrolments with each status. Capacity is enforced on `activeCount`. */
  activeCount: number;
  pendingCount: number;
  createdAt: Date;
}

export const batchCollection = defineTenantCollection<BatchDocument>(BATCH_COLLECTION_NAME, {
  // The trailing fields let `countSeats` read the index alone.
  indexes: [{ key: { archived: 1, _id: 1, activeCount: 1, pendingCount: 1 } }],
  crossWorkspaceIndexes: [
    { key: { joinCode: 1 }, unique: true },
    { key: { 'schedule.day': 1, 'schedule.start': 1 }, partialFilterExpression: { archived: false } },
  ],
});
