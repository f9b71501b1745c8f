import { getCollection } from '../../access';
import { createNotFoundError } from '../../errors';
import { callerApi, createDownloadResponse } from '../../http';
import { canReadFile } from './canReadFile';
import { fileCollection, getObjectKey } from './store';
import { createUploadTicket, renewUploadTicket } from './uploadTickets';

export const filesRoutes = {
  createUpload: callerApi.files.createUpload.handler(({ context, input }) =>
    createUploadTicket(context, input),
  ),

  renewUpload: callerApi.files.renewUpload.handler(({ context, input }) =>
    renewUploadTicket(context, input.fileId),
  ),

  download: callerApi.files.download.handler(async ({ context, input }) => {
    const file = await getCollection(context, fileCollection).findOneOrThrow({
      _id: input.fileId,
      state: 'stored',
    });
    if (!canReadFile(context, file)) throw createNotFoundError();
    const body = await context.runtime.services.fileStore.readObject(getObjectKey(file));
    if (!body) throw createNotFoundError();
    return createDownloadResponse({ name: file.name, mime: file.mime, body });
  }),
};
