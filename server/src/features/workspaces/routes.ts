import { accountApi } from '../../http';
import { createWorkspace } from './createWorkspace';

export const workspacesRoutes = {
  create: accountApi.workspaces.create.handler(async ({ context, input }) => ({
    id: await createWorkspace(context, input),
  })),
};
