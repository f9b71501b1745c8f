import type { ApiInputs } from '@tuition/core/contract';
import { isEqual } from 'es-toolkit';
import { getCollection } from '../../access';
import { createError, createFieldError } from '../../errors';
import { emitEvent } from '../../events';
import type { StaffScope } from '../../scope';
import { getRequestedBatch } from '../batches';
import { attachFiles, detachFiles, updateFileUse } from '../files';
import { queueNotification } from '../notifications';
import { buildContentSnapshot } from './buildSubmission';
import { buildContentFileUse, copyToOtherBatches } from './createContent';
import { getContent } from './getContent';
import { announceContent, publishContentChange } from './publishContent';
import { resolveContentFields } from './resolveContentFields';
import { contentCollection, submissionCollection, type ContentDocument } from './store';
import { scheduleSubmissionSync } from './syncSubmissions';
import { buildContentPath } from './views';

/** Refuses a change that existing work or marks contradict, and updates the submissions' snapshot. */
async function updateSubmissions(scope: StaffScope, previous: ContentDocument, content: ContentDocument) {
  const submissions = getCollection(scope, submissionCollection);
  const filter = { contentId: content._id };
  const changesAnswerMode = content.answerMode !== previous.answerMode;
  if (changesAnswerMode || content.maxMarks !== previous.maxMarks) {
    const highest = await submissions.findOne(filter, { fields: ['marks'], sort: { marks: -1 } });
    if (highest && changesAnswerMode)
      throw createFieldError(content.type === 'material' ? 'type' : 'answerMode', 'content.hasSubmissions');
    const marks = highest?.marks ?? null;
    if (marks !== null && (content.maxMarks === null || marks > content.maxMarks))
      throw createFieldError('maxMarks', 'content.maxMarksTooLow', { marks });
  }
  const snapshot = buildContentSnapshot(content);
  if (isEqual(snapshot, buildContentSnapshot(previous))) return;
  await submissions.updateMany(filter, { $set: snapshot });
  await emitEvent(scope, 'progressChanged', { batchIds: [content.batchId] });
  await scheduleSubmissionSync(scope, { batchId: content.batchId, contentId: content._id });
}

async function replaceAttachments(scope: StaffScope, content: ContentDocument, attachmentIds: string[]) {
  const use = buildContentFileUse(content);
  const attachments = await attachFiles(scope, attachmentIds, use);
  if (content.attachments.length > 0) {
    await detachFiles(scope, content._id, attachmentIds);
    await updateFileUse(scope, content._id, { label: use.label, students: use.students });
  }
  return attachments;
}

export async function updateContent(
  scope: StaffScope,
  request: ApiInputs['content']['update'],
): Promise<void> {
  const { batchId, contentId } = request;
  const previous = await getContent(scope, request);
  if (previous.answerMode === 'questions') throw createError('CONFLICT', 'exams.notEditable');
  const fields = await resolveContentFields(scope, request, previous);
  const content = { ...previous, ...fields };
  await updateSubmissions(scope, previous, content);
  const attachments = await replaceAttachments(scope, content, request.attachmentIds);
  await getCollection(scope, contentCollection).updateOne(
    { _id: contentId },
    { $set: { ...fields, attachments } },
  );
  if (request.otherBatchIds.length > 0)
    await copyToOtherBatches(scope, request, await resolveContentFields(scope, request));

  if (content.state !== 'published') return;
  if (previous.state !== 'published') return announceContent(scope, getRequestedBatch(scope), content);
  if (!isEqual(content.dueAt, previous.dueAt)) {
    await queueNotification(scope, {
      kind: 'content',
      audience: { type: 'batch', batchId },
      message: { key: 'content.dueChangedNotification', params: { title: content.title } },
      path: buildContentPath(batchId, contentId),
    });
  }
  publishContentChange(scope, batchId);
}
