import type { WorkspaceParams } from '@tuition/core/common';
import Download from 'lucide-react-native/icons/download';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    WorkspaceExport: WorkspaceParams;
  }
}

export const workspaceExportFeature: AppFeature = {
  screens: [
    defineScreen(
      'WorkspaceExport',
      `${STAFF_PATH}/export`,
      () => import('./WorkspaceExportScreen'),
      'workspace.manage',
    ),
  ],
  staffMenuItems: [
    {
      order: 75,
      labelKey: 'workspaceExport.title',
      icon: Download,
      screen: 'WorkspaceExport',
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
