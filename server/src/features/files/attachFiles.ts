import type { FileReference } from '@tuition/core/files';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import { createError } from '../../errors';
import type { CallerScope, WorkspaceScope } from '../../scope';
import { canReadFile } from './fileAccess';
import { fileCollection, toFileReference, type FileDocument, type FileUse } from './store';

/** A student may attach only their own uploads. Staff may also reuse any file that they can read. */
function canAttachFile(scope: CallerScope, file: FileDocument): boolean {
  if (file.state !== 'stored') return false;
  return file.uploadedBy === scope.userId || (scope.member !== null && canReadFile(scope, file));
}

/**
 * Grants `use` on the files, and returns their references in the order of `fileIds`. A file that was deleted
 * while `use.ownerId` used it is left out, so that its owner can still be edited.
 */
export async function attachFiles(
  scope: CallerScope,
  fileIds: string[],
  use: FileUse,
): Promise<FileReference[]> {
  if (fileIds.length === 0) return [];
  const files = getCollection(scope, fileCollection);
  const filesById = indexById(await files.find({ _id: { $in: fileIds } }));
  const references = [...new Set(fileIds)].flatMap((id) => {
    const file = filesById.get(id);
    if (file?.state === 'deleted' && file.uses.some(({ ownerId }) => ownerId === use.ownerId)) return [];
    if (!file || !canAttachFile(scope, file)) throw createError('GONE', 'files.notUploaded');
    return [toFileReference(file)];
  });
  await files.updateMany(
    { _id: { $in: fileIds }, 'uses.ownerId': { $ne: use.ownerId } },
    { $push: { uses: use }, $unset: { sweepAt: true } },
  );
  return references;
}

/** Ends the use that `ownerIds` have of their files, except of those in `keptFileIds`. The sweep job deletes unused files. */
export async function detachFiles(
  scope: WorkspaceScope,
  ownerIds: string | string[],
  keptFileIds: string[] = [],
): Promise<void> {
  const ownerId = { $in: [ownerIds].flat() };
  await getCollection(scope, fileCollection).updateMany(
    { 'uses.ownerId': ownerId, _id: { $nin: keptFileIds } },
    { $pull: { uses: { ownerId } }, $set: { sweepAt: scope.now } },
  );
}

/** Changes the label or the student audience of the files of `ownerId`, for example on publishing a draft. */
export async function updateFileUse(
  scope: WorkspaceScope,
  ownerId: string,
  changes: Partial<Pick<FileUse, 'label' | 'students'>>,
): Promise<void> {
  const fields = Object.entries(changes).map(([field, value]) => [`uses.$.${field}`, value] as const);
  await getCollection(scope, fileCollection).updateMany(
    { 'uses.ownerId': ownerId },
    { $set: Object.fromEntries(fields) },
  );
}
