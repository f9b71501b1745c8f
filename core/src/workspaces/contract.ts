import * as z from 'zod';
import { createTextSchema, defineRoute, idResponseSchema } from '../common';

export const workspaceFieldsSchema = z.object({
  name: createTextSchema(2, 60),
  city: createTextSchema(1, 60),
});

export const workspacesContract = {
  create: defineRoute('POST', '/workspaces', { access: 'account' })
    .input(workspaceFieldsSchema)
    .output(idResponseSchema),
};
