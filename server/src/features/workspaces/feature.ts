import type { ServerFeature } from '../../feature';
import { deletedWorkspaceCollection, eraseWorkspacesJob } from './deletion';

export const workspacesFeature: ServerFeature = {
  collections: [deletedWorkspaceCollection],
  jobs: [eraseWorkspacesJob],
};
