import type { Readable } from 'node:stream';
import { JPEG_MIME_TYPE } from '@tuition/core/files';
import { getCollection, workspaceCollection } from '../../access';
import { loadWorkspaceScope } from '../../access/crossWorkspace';
import { createError, createNotFoundError } from '../../errors';
import { publishChange } from '../../realtime';
import type { Scope, StaffScope } from '../../scope';
import { attachFiles, detachFiles, findObjectKey } from '../files';

export async function setLogo(scope: StaffScope, logoFileId: string | null): Promise<void> {
  const ownerId = scope.workspace._id;
  const fileIds = logoFileId ? [logoFileId] : [];
  const [file] = await attachFiles(scope, fileIds, {
    kind: 'logo',
    ownerId,
    label: '',
    batchId: null,
    staffPermission: 'workspace.manage',
    students: 'none',
  });
  if (file && file.mime !== JPEG_MIME_TYPE)
    throw createError('UNSUPPORTED_MEDIA_TYPE', 'files.imageUnreadable');
  await detachFiles(scope, ownerId, fileIds);
  await getCollection(scope, workspaceCollection).updateOne({}, { $set: { logoFileId } });
  publishChange(scope, [`staff:${ownerId}`], ['account']);
}

/** Throws a 404 error for any file but the workspace's current logo. */
export async function openLogo(
  scope: Scope,
  params: { workspaceId: string; fileId: string },
): Promise<Readable> {
  const [{ workspace }, key] = await Promise.all([
    loadWorkspaceScope(scope, params.workspaceId),
    findObjectKey(scope, params, 'thumbnail'),
  ]);
  const body =
    key && workspace.logoFileId === params.fileId && (await scope.runtime.services.fileStore.readObject(key));
  if (!body) throw createNotFoundError();
  return body;
}
