import { staffApi } from '../../http';
import { createDownloadPath } from './download';

export const workspaceExportRoutes = {
  createDownload: staffApi.workspaceExport.createDownload.handler(async ({ context, input }) => ({
    downloadPath: await createDownloadPath(context, input.includesFiles),
  })),
};
