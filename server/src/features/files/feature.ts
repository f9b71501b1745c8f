import type { ServerFeature } from '../../feature';
import { createUploadRouter } from './receiveUpload';
import { fileCollection } from './store';

export const filesFeature: ServerFeature = {
  collections: [fileCollection],
  createHttpRouter: createUploadRouter,
};
