import { formatBatchTitle } from '@tuition/core/batches';
import type { BatchDocument } from '../batches';
import type { FeeRecordDocument } from './store';

/** A monthly fee stores no title, so that it follows its batch's name. */
export function getRecordTitle(
  { kind, title, batchId }: Pick<FeeRecordDocument, 'kind' | 'title' | 'batchId'>,
  batchesById: Map<string, Pick<BatchDocument, 'subject' | 'grade' | 'name'>>,
): string {
  const batch = batchesById.get(batchId ?? '');
  return kind === 'monthly' && batch ? formatBatchTitle(batch) : title;
}
