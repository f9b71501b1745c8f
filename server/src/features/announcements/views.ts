import { formatBatchTitle } from '@tuition/core/batches';
import { addId } from '../../db';
import type { BatchDocument } from '../batches';
import type { AnnouncementDocument } from './store';

/** `batches` must include the announcement's batch, if it has one. */
export function toAnnouncement(announcement: AnnouncementDocument, batches: BatchDocument[]) {
  const batch = batches.find(({ _id }) => _id === announcement.batchId);
  return { ...addId(announcement), batchTitle: batch ? formatBatchTitle(batch) : null };
}
