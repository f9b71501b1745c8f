import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    CreateWorkspace: undefined;
  }
}

export const workspacesFeature: AppFeature = {
  screens: [defineScreen('CreateWorkspace', 'new-workspace', () => import('./CreateWorkspaceScreen'))],
};
