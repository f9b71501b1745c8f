import { canAccessBatch } from '@tuition/core/access';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createFieldError } from '../../errors';
import type { StaffScope } from '../../scope';
import { findBatches, getRequestedBatch, type BatchDocument } from '../batches';
import { attachFiles } from '../files';
import { announceContent } from './publishContent';
import { resolveContentFields, type ResolvedContentFields } from './resolveContentFields';
import { contentCollection, type ContentSummaryDocument } from './store';

type CreateRequest = ApiInputs['content']['create'];

/** Students can read an item's files only once it is published. */
export function buildContentFileUse({ _id, batchId, title, state }: ContentSummaryDocument) {
  return {
    kind: 'content',
    ownerId: _id,
    label: title,
    batchId,
    staffPermission: 'classwork.manage',
    students: state === 'published' ? 'active' : 'none',
  } as const;
}

export async function insertContent(
  scope: StaffScope,
  batch: BatchDocument,
  fields: ResolvedContentFields,
  attachmentIds: string[],
): Promise<string> {
  const content = {
    ...fields,
    _id: createId(),
    batchId: batch._id,
    remindedAt: null,
    createdBy: scope.userId,
  };
  const attachments = await attachFiles(scope, attachmentIds, buildContentFileUse(content));
  await getCollection(scope, contentCollection).insertOne({ ...content, attachments });
  if (content.state === 'published') await announceContent(scope, batch, content);
  return content._id;
}

/** Gives each of `otherBatchIds` its own item. The copies share the stored files. */
export async function copyToOtherBatches(
  scope: StaffScope,
  request: CreateRequest,
  fields: ResolvedContentFields,
): Promise<void> {
  const batchIds = [...new Set(request.otherBatchIds)].filter((batchId) => batchId !== request.batchId);
  if (batchIds.length === 0) return;
  const batches = (await findBatches(scope, batchIds)).filter(
    (batch) => !batch.archived && canAccessBatch(scope.member, batch._id),
  );
  if (batches.length < batchIds.length) throw createFieldError('otherBatchIds', 'content.unavailableBatch');
  for (const batch of batches) await insertContent(scope, batch, fields, request.attachmentIds);
}

/** Returns the id of the item in the request's own batch. */
export async function createContent(scope: StaffScope, request: CreateRequest): Promise<string> {
  const fields = await resolveContentFields(scope, request);
  await copyToOtherBatches(scope, request, fields);
  return insertContent(scope, getRequestedBatch(scope), fields, request.attachmentIds);
}
