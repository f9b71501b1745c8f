import { chunk } from 'es-toolkit';
import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { deleteFiles, deleteObjects } from './deleteFiles';
import { createUploadRouter } from './receiveUpload';
import { fileCollection, storageAlertCollection } from './store';
import { sweepFilesJob } from './sweepFiles';

const ERASURE_CHUNK_SIZE = 1_000;

export const filesFeature: ServerFeature = {
  collections: [fileCollection, storageAlertCollection],
  jobs: [sweepFilesJob],
  createHttpRouter: createUploadRouter,

  async exportPerson(scope, { userId }) {
    const files = await getCollection(scope, fileCollection).find({ uploadedBy: userId, state: 'stored' });
    return {
      uploads: files.map(({ name, mime, sizeBytes, createdAt }) => ({ name, mime, sizeBytes, createdAt })),
    };
  },

  async erasePerson(scope, { userId }) {
    // The logo belongs to the workspace, whoever uploaded it.
    const files = await getCollection(scope, fileCollection).find(
      { uploadedBy: userId, 'uses.kind': { $ne: 'logo' } },
      { fields: ['workspaceId'] },
    );
    const fileIds = files.map((file) => file._id);
    for (const fileIdChunk of chunk(fileIds, ERASURE_CHUNK_SIZE)) await deleteFiles(scope, fileIdChunk);
    for (const file of files) await deleteObjects(scope.runtime, file);
  },

  async eraseWorkspace(scope) {
    for await (const file of getCollection(scope, fileCollection).iterate({}, { fields: ['workspaceId'] }))
      await deleteObjects(scope.runtime, file);
  },
};
