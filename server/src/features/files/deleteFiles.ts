import { sumBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { Runtime, WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { releaseUsage } from '../workspaces';
import { fileCollection, getObjectKey, type FileDocument } from './store';

/**
 * Deletes files that the scope's transaction has read, whatever uses them, and returns the bytes that this frees
 * in the quota. The sweep job removes the objects from the file store.
 */
export async function deleteLoadedFiles(
  scope: WorkspaceScope,
  files: Pick<FileDocument, '_id' | 'sizeBytes'>[],
): Promise<number> {
  if (files.length === 0) return 0;
  await getCollection(scope, fileCollection).updateMany(
    { _id: { $in: files.map((file) => file._id) } },
    { $set: { state: 'deleted', name: '', uploadedBy: '', sweepAt: scope.now } },
  );
  const freedBytes = sumBy(files, (file) => file.sizeBytes);
  await releaseUsage(scope, 'storageBytes', freedBytes);
  publishChange(scope, [`staff:${scope.workspace._id}`], ['files']);
  return freedBytes;
}

/** As `deleteLoadedFiles`, by id, in the caller's transaction or a new one. It skips files that are already deleted. */
export function deleteFiles(scope: WorkspaceScope, fileIds: string[]): Promise<number> {
  return runSerialTransaction(scope, async (transactionScope) => {
    const files = await getCollection(transactionScope, fileCollection).find(
      { _id: { $in: fileIds }, state: { $ne: 'deleted' } },
      { fields: ['sizeBytes'] },
    );
    return deleteLoadedFiles(transactionScope, files);
  });
}

export async function deleteObjects(
  { services }: Runtime,
  file: Pick<FileDocument, '_id' | 'workspaceId'>,
): Promise<void> {
  await services.fileStore.deleteObject(getObjectKey(file));
  await services.fileStore.deleteObject(getObjectKey(file, 'thumbnail'));
}
