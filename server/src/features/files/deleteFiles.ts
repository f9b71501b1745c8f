import { sumBy } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { Runtime, WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { releaseUsage } from '../workspaces';
import { fileCollection, getObjectKey, type FileDocument } from './store';

/**
 * Deletes files, whatever uses them, and returns the bytes that this frees in the quota. It joins the caller's
 * transaction. The sweep job removes the objects from the file store.
 */
export function deleteFiles(scope: WorkspaceScope, fileIds: string[]): Promise<number> {
  return runSerialTransaction(scope, async (transactionScope) => {
    const files = getCollection(transactionScope, fileCollection);
    const filter: Filter<FileDocument> = { _id: { $in: fileIds }, state: { $ne: 'deleted' } };
    const liveFiles = await files.find(filter, { fields: ['sizeBytes'] });
    if (liveFiles.length === 0) return 0;
    await files.updateMany(filter, {
      $set: { state: 'deleted', name: '', uploadedBy: '', sweepAt: scope.now },
    });
    const freedBytes = sumBy(liveFiles, (file) => file.sizeBytes);
    await releaseUsage(transactionScope, 'storageBytes', freedBytes);
    publishChange(transactionScope, [`staff:${scope.workspace._id}`], ['files']);
    return freedBytes;
  });
}

export async function deleteObjects(
  { services }: Runtime,
  file: Pick<FileDocument, '_id' | 'workspaceId'>,
): Promise<void> {
  await services.fileStore.deleteObject(getObjectKey(file));
  await services.fileStore.deleteObject(getObjectKey(file, 'thumbnail'));
}
