import * as z from 'zod';
import {
  createTextSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const workspaceFieldsSchema = z.object({
  name: createTextSchema(2, 60),
  city: createTextSchema(1, 60),
});

/** `timeZone` is an IANA name, which the server checks. */
export const workspaceSettingsSchema = workspaceFieldsSchema.extend({ timeZone: createTextSchema(1, 60) });
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>;

export const workspaceDeletionSchema = z.object({ confirmedName: createTextSchema(1, 100) });

const ownerAccess = { staff: 'workspace.manage' } as const;

export const workspacesContract = {
  create: defineRoute('POST', '/workspaces', { access: 'account' })
    .input(workspaceFieldsSchema)
    .output(idResponseSchema),
  getSettings: defineRoute('GET', `${WORKSPACE_PATH}/settings`, { access: ownerAccess })
    .input(workspaceParamsSchema)
    .output(workspaceSettingsSchema),
  updateSettings: defineRoute('PUT', `${WORKSPACE_PATH}/settings`, { access: ownerAccess, write: 'serial' })
    .input(workspaceParamsSchema.extend(workspaceSettingsSchema.shape))
    .output(emptyResponseSchema),
  setLogo: defineRoute('PUT', `${WORKSPACE_PATH}/logo`, { access: ownerAccess, write: 'serial' })
    .input(workspaceParamsSchema.extend({ fileId: idSchema.nullable() }))
    .output(emptyResponseSchema),
  /** Public, because people see the logo before they join. */
  downloadLogo: defineDownloadRoute(`${WORKSPACE_PATH}/logo/{fileId}`, { access: 'public' }).input(
    workspaceParamsSchema.extend({ fileId: idSchema }),
  ),
  delete: defineRoute('POST', `${WORKSPACE_PATH}/deletion`, { access: ownerAccess, write: 'serial' })
    .input(workspaceParamsSchema.extend(workspaceDeletionSchema.shape))
    .output(emptyResponseSchema),
};
