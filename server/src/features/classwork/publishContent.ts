import { formatBatchTitle } from '@tuition/core/batches';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { publishChange } from '../../realtime';
import type { StaffScope } from '../../scope';
import { getBatch } from '../batches';
import { attachFiles } from '../files';
import { queueNotification } from '../notifications';
import { contentCollection } from './store';

export async function publishContent(
  scope: StaffScope,
  input: ApiInputs['content']['create'],
): Promise<string> {
  const { batchId, type, title, body } = input;
  const batch = await getBatch(scope, batchId);
  const contentId = createId();
  const attachments = await attachFiles(scope, input.attachmentIds, {
    kind: 'content',
    ownerId: contentId,
    label: title,
    batchId,
    staffPermission: 'classwork.manage',
    students: 'active',
  });
  const takesSubmissions = type !== 'material';
  await getCollection(scope, contentCollection).insertOne({
    _id: contentId,
    batchId,
    type,
    title,
    body,
    attachments,
    dueAt: takesSubmissions && input.dueAt ? new Date(input.dueAt) : null,
    maxMarks: takesSubmissions ? input.maxMarks : null,
    publishedAt: scope.now,
    createdBy: scope.userId,
  });
  await queueNotification(scope, {
    kind: 'content',
    audience: { type: 'batch', batchId },
    message: { key: 'content.publishedNotification', params: { batch: formatBatchTitle(batch), title } },
    path: `/batches/${batchId}/content/${contentId}`,
  });
  publishChange(scope, [`batch:${batchId}`], ['content', 'home']);
  return contentId;
}
