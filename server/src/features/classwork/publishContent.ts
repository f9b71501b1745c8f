import { formatBatchTitle } from '@tuition/core/batches';
import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { getBatch, type BatchDocument } from '../batches';
import { updateFileUse } from '../files';
import { queueNotification } from '../notifications';
import { createContentJob } from './createContentJob';
import { contentCollection, type ContentSummaryDocument } from './store';
import { buildContentPath } from './views';

export function publishContentChange(scope: WorkspaceScope, batchId: string): void {
  publishChange(scope, [`batch:${batchId}`], ['content', 'submissions', 'marks', 'home']);
}

/** Tells a batch of an item that has just been published. */
export async function announceContent(
  scope: WorkspaceScope,
  batch: BatchDocument,
  { _id, title, answerMode, dueAt }: ContentSummaryDocument,
): Promise<void> {
  await queueNotification(scope, {
    kind: 'content',
    audience: { type: 'batch', batchId: batch._id },
    message: { key: 'content.publishedNotification', params: { batch: formatBatchTitle(batch), title } },
    path: buildContentPath(batch._id, _id, answerMode),
  });
  if (dueAt) await emitEvent(scope, 'progressChanged', { batchIds: [batch._id] });
  publishContentChange(scope, batch._id);
}

export const publishScheduledContentJob = createContentJob({
  name: 'publish-scheduled-content',
  intervalSeconds: 30,
  buildFilter: (now) => ({ state: 'scheduled', publishedAt: { $lte: now } }),
  async processContent(scope, content) {
    await getCollection(scope, contentCollection).updateOne(
      { _id: content._id },
      { $set: { state: 'published' } },
    );
    await updateFileUse(scope, content._id, { students: 'active' });
    await announceContent(scope, await getBatch(scope, content.batchId), content);
  },
});
