import { getReminderTime, type ContentFields } from '@tuition/core/classwork';
import { max as getLatestDate } from 'date-fns/max';
import { createFieldError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { renderRichText } from '../richText';
import type { ContentDocument } from './store';

export type ResolvedContentFields = Omit<
  ContentDocument,
  '_id' | 'workspaceId' | 'batchId' | 'attachments' | 'remindedAt' | 'createdBy'
>;

function resolvePublication(
  scope: WorkspaceScope,
  { state, publishAt }: ContentFields,
  previous?: ContentDocument,
) {
  if (previous?.state === 'published') return { state: previous.state, publishedAt: previous.publishedAt };
  if (state !== 'scheduled') return { state, publishedAt: scope.now };
  if (publishAt === null || new Date(publishAt) <= scope.now)
    throw createFieldError('publishAt', 'content.publishAtInPast');
  return { state, publishedAt: new Date(publishAt) };
}

/** Converts an editor's fields to their stored form. `previous` is the item that they replace, if any. */
export async function resolveContentFields(
  scope: WorkspaceScope,
  fields: ContentFields,
  previous?: ContentDocument,
): Promise<ResolvedContentFields> {
  const isMaterial = fields.type === 'material';
  const answerMode = isMaterial ? 'none' : fields.answerMode;
  if (answerMode === 'paper' && fields.maxMarks === null)
    throw createFieldError('maxMarks', 'validation.required');
  const dueAt = answerMode === 'upload' && fields.dueAt ? new Date(fields.dueAt) : null;
  const { state, publishedAt } = resolvePublication(scope, fields, previous);
  if (state === 'scheduled' && dueAt && dueAt <= publishedAt)
    throw createFieldError('dueAt', 'content.dueBeforePublishing');

  const keepsReminder = previous?.state === 'published' && previous.dueAt?.getTime() === dueAt?.getTime();
  const newRemindAt =
    dueAt && state !== 'draft' ? getReminderTime(getLatestDate([publishedAt, scope.now]), dueAt) : null;
  const { html, blocks } = await renderRichText(fields.body, 'body');
  return {
    type: fields.type,
    title: fields.title,
    topic: fields.topic,
    body: html,
    bodyBlocks: blocks,
    videoUrls: [...new Set(fields.videoUrls)].filter((url) => url !== ''),
    answerMode,
    dueAt,
    maxMarks: isMaterial ? null : fields.maxMarks,
    state,
    publishedAt,
    remindAt: keepsReminder ? previous.remindAt : newRemindAt,
  };
}
