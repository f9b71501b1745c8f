import type { WorkspaceParams } from '@tuition/core/common';
import Settings from 'lucide-react-native/icons/settings';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    CreateWorkspace: undefined;
    WorkspaceSettings: WorkspaceParams;
    DeleteWorkspace: WorkspaceParams;
  }
}

export const workspacesFeature: AppFeature = {
  screens: [
    defineScreen('CreateWorkspace', 'new-workspace', () => import('./CreateWorkspaceScreen')),
    defineScreen(
      'WorkspaceSettings',
      `${STAFF_PATH}/settings`,
      () => import('./WorkspaceSettingsScreen'),
      'workspace.manage',
    ),
    defineScreen(
      'DeleteWorkspace',
      `${STAFF_PATH}/settings/delete`,
      () => import('./DeleteWorkspaceScreen'),
      'workspace.manage',
    ),
  ],
  staffMenuItems: [
    {
      screen: 'WorkspaceSettings',
      order: 85,
      labelKey: 'workspaces.settings',
      icon: Settings,
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
