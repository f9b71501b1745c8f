import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import type { StaffScope } from '../../scope';
import { recordActivity } from '../activity';
import { detachFiles } from '../files';
import { getContent } from './getContent';
import { publishContentChange } from './publishContent';
import { contentCollection } from './store';
import { deleteSubmissions, scheduleSubmissionSync } from './syncSubmissions';

/** Deletes an item with its submissions and marks, and ends their use of files. */
export async function removeContent(
  scope: StaffScope,
  request: ApiInputs['content']['remove'],
): Promise<void> {
  const { _id: contentId, batchId, title, answerMode, dueAt } = await getContent(scope, request);
  await getCollection(scope, contentCollection).deleteOne({ _id: contentId });
  await detachFiles(scope, contentId);
  if (answerMode === 'questions') await emitEvent(scope, 'questionContentRemoved', { contentId });
  const count = await deleteSubmissions(scope, contentId);
  if (count > 0) {
    await recordActivity(scope, [
      {
        category: 'marks',
        studentId: null,
        message: { key: 'content.removedActivity', params: { title, count } },
      },
    ]);
  }
  if (count > 0 || dueAt) await emitEvent(scope, 'progressChanged', { batchIds: [batchId] });
  await scheduleSubmissionSync(scope, request);
  publishContentChange(scope, batchId);
}
