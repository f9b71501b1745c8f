import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    UnsentWork: undefined;
  }
}

export const offlineFeature: AppFeature = {
  screens: [defineScreen('UnsentWork', 'unsent', () => import('./UnsentWorkScreen'))],
  studentMenuItems: [{ order: 80, labelKey: 'offline.title', icon: CloudUpload, screen: 'UnsentWork' }],
};
