import { getCollection } from '../../access';
import { createError, createForbiddenError, createNotFoundError } from '../../errors';
import { callerApi, createDownloadResponse, staffApi } from '../../http';
import type { CallerScope } from '../../scope';
import { deleteLoadedFiles } from './deleteFiles';
import { canDeleteFile, canReadFile } from './fileAccess';
import { listFiles } from './listFiles';
import { deleteOldUploads, measureOldUploads } from './oldUploads';
import { fileCollection, getObjectKey, type FileDocument } from './store';
import { createUploadTicket, renewUploadTicket } from './uploadTickets';

async function getReadableFile(scope: CallerScope, fileId: string): Promise<FileDocument> {
  const file = await getCollection(scope, fileCollection).findOneOrThrow({ _id: fileId });
  if (file.state === 'reserved' || !canReadFile(scope, file)) throw createNotFoundError();
  if (file.state === 'deleted') throw createError('GONE', 'files.deleted');
  return file;
}

export const filesRoutes = {
  createUpload: callerApi.files.createUpload.handler(({ context, input }) =>
    createUploadTicket(context, input),
  ),

  renewUpload: callerApi.files.renewUpload.handler(({ context, input }) =>
    renewUploadTicket(context, input.fileId),
  ),

  download: callerApi.files.download.handler(async ({ context, input }) => {
    const file = await getReadableFile(context, input.fileId);
    const body = await context.runtime.services.fileStore.readObject(getObjectKey(file, input.variant));
    if (!body) throw createNotFoundError();
    return createDownloadResponse({ name: file.name, mime: file.mime, body });
  }),

  list: staffApi.files.list.handler(({ context, input }) => listFiles(context, input)),

  delete: staffApi.files.delete.handler(async ({ context, input }) => {
    const file = await getReadableFile(context, input.fileId);
    if (!canDeleteFile(context, file)) throw createForbiddenError();
    await deleteLoadedFiles(context, [file]);
  }),

  measureOldUploads: staffApi.files.measureOldUploads.handler(({ context, input }) =>
    measureOldUploads(context, input.ageMonths),
  ),

  deleteOldUploads: staffApi.files.deleteOldUploads.handler(({ context, input }) =>
    deleteOldUploads(context, input.ageMonths),
  ),
};
