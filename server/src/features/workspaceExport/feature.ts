import type { ServerFeature } from '../../feature';
import { createDownloadRouter } from './download';

export const workspaceExportFeature: ServerFeature = { createHttpRouter: createDownloadRouter };
