import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Join: undefined;
    JoinPreview: { code: string };
  }
}

export const joiningFeature: AppFeature = {
  screens: [
    defineScreen('Join', 'join', () => import('./JoinScreen')),
    defineScreen('JoinPreview', 'join/:code', () => import('./JoinPreviewScreen')),
  ],
};
