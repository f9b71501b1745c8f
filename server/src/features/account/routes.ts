import { DATA_EXPORT_FILE } from '@tuition/core/account';
import { userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { accountApi, createDownloadResponse, publicApi } from '../../http';
import { createImageResponse } from '../../http/createImageResponse';
import { publishChange } from '../../realtime';
import { deleteAccount } from './deletion';
import { exportAccountData } from './exportAccountData';
import { getAccount } from './getAccount';
import { readPhoto, removePhoto, signPhotoUploadPath } from './photo';

export const accountRoutes = {
  get: accountApi.account.get.handler(({ context }) => getAccount(context)),

  update: accountApi.account.update.handler(async ({ context, input }) => {
    await getUnscopedCollection(context, userCollection).updateOne({ _id: context.userId }, { $set: input });
    publishChange(context, [`user:${context.userId}`], ['account']);
  }),

  setLanguage: accountApi.account.setLanguage.handler(async ({ context, input }) => {
    await getUnscopedCollection(context, userCollection).updateOne({ _id: context.userId }, { $set: input });
  }),

  createPhotoUpload: accountApi.account.createPhotoUpload.handler(async ({ context }) => ({
    uploadPath: await signPhotoUploadPath(context),
  })),

  removePhoto: accountApi.account.removePhoto.handler(({ context }) => removePhoto(context, context.userId)),

  downloadPhoto: publicApi.account.downloadPhoto.handler(async ({ context, input }) =>
    createImageResponse('photo.jpg', await readPhoto(context, input.userId, input.photoId)),
  ),

  downloadData: accountApi.account.downloadData.handler(async ({ context }) =>
    createDownloadResponse({ ...DATA_EXPORT_FILE, body: await exportAccountData(context) }),
  ),

  delete: accountApi.account.delete.handler(({ context }) => deleteAccount(context)),
};
