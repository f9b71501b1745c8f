import { findBatchTitle, type BatchDefinitions } from '../batches';
import type { AnnouncementDocument } from './store';

export function toAnnouncement<Stored extends Pick<AnnouncementDocument, '_id' | 'batchId'>>(
  announcement: Stored,
  batches: BatchDefinitions,
) {
  return { ...announcement, id: announcement._id, batchTitle: findBatchTitle(batches, announcement.batchId) };
}
