import type { ServerFeature } from '../../feature';

export const workspaceExportFeature: ServerFeature = {};
