import { groupBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { deleteFiles, deleteObjects } from './deleteFiles';
import { fileCollection } from './store';

const MAX_FILES_PER_RUN = 5_000;

function listIds(files: { _id: string }[]): string[] {
  return files.map((file) => file._id);
}

/** Must run in a transaction, which conflicts with one that attaches the same file. */
async function deleteUnusedFiles(scope: WorkspaceScope, fileIds: string[]): Promise<void> {
  const files = getCollection(scope, fileCollection);
  const dueFilter = { _id: { $in: fileIds }, sweepAt: { $lte: scope.now } };
  const unusedFiles = await files.find({ ...dueFilter, uses: { $size: 0 } }, { fields: ['_id'] });
  await deleteFiles(scope, listIds(unusedFiles));
  await files.updateMany({ ...dueFilter, state: 'stored' }, { $unset: { sweepAt: true } });
}

async function purgeDeletedFiles(scope: WorkspaceScope, fileIds: string[]): Promise<void> {
  const files = getCollection(scope, fileCollection);
  const deletedFiles = await files.find(
    { _id: { $in: fileIds }, state: 'deleted' },
    { fields: ['workspaceId'] },
  );
  for (const file of deletedFiles) await deleteObjects(scope.runtime, file);
  const filter = { _id: { $in: listIds(deletedFiles) } };
  await files.deleteMany({ ...filter, uses: { $size: 0 } });
  await files.updateMany({ ...filter, 'uses.0': { $exists: true } }, { $unset: { sweepAt: true } });
}

/** Gives back the quota of abandoned and detached uploads, and removes deleted files from the file store. */
export const sweepFilesJob: Job = {
  name: 'sweep-files',
  intervalSeconds: 60,
  async run(scope) {
    const dueFiles = await getUnscopedCollection(scope, fileCollection).find(
      { sweepAt: { $lte: scope.now } },
      { fields: ['workspaceId'], limit: MAX_FILES_PER_RUN },
    );
    const filesByWorkspaceId = groupBy(dueFiles, (file) => file.workspaceId);
    await runInEachWorkspace(scope.runtime, Object.keys(filesByWorkspaceId), async (workspaceScope) => {
      const fileIds = listIds(filesByWorkspaceId[workspaceScope.workspace._id] ?? []);
      await runSerialTransaction(workspaceScope, (transactionScope) =>
        deleteUnusedFiles(transactionScope, fileIds),
      );
      await purgeDeletedFiles(workspaceScope, fileIds);
    });
  },
};
