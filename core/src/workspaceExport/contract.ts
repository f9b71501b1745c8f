import * as z from 'zod';
import { defineRoute, WORKSPACE_PATH, workspaceParamsSchema } from '../common';

export const workspaceExportContract = {
  /** Answers with a short-lived URL, so that the device's own downloader can stream an archive of any size. */
  createDownload: defineRoute('POST', `${WORKSPACE_PATH}/export`, {
    access: { staff: 'workspace.manage' },
    write: 'idempotent',
  })
    .input(workspaceParamsSchema.extend({ includesFiles: z.boolean() }))
    .output(z.object({ downloadPath: z.string() })),
};
