import type { AppFeature } from '../../navigation';

export const workspaceExportFeature: AppFeature = {};
