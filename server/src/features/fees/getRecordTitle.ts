import { findBatchTitle, type BatchDefinitions } from '../batches';
import type { FeeRecordDocument } from './store';

/** A monthly fee stores no title, so that it follows its batch's name. */
export function getRecordTitle(
  { kind, title, batchId }: Pick<FeeRecordDocument, 'kind' | 'title' | 'batchId'>,
  batches: BatchDefinitions,
): string {
  return kind === 'monthly' ? (findBatchTitle(batches, batchId) ?? title) : title;
}
