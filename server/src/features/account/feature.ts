import type { ServerFeature } from '../../feature';
import { eraseAccountsJob } from './deletion';
import { createPhotoUploadRouter, removePhoto } from './photo';

export const accountFeature: ServerFeature = {
  jobs: [eraseAccountsJob],
  createHttpRouter: createPhotoUploadRouter,
  eraseUser: removePhoto,
};
