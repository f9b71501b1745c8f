import UserPlus from 'lucide-react-native/icons/user-plus';
import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Join: undefined;
    AddSibling: undefined;
    JoinPreview: { code: string; joiner?: 'sibling' };
  }
}

export const joiningFeature: AppFeature = {
  screens: [
    defineScreen('Join', 'join', () => import('./JoinScreen')),
    defineScreen('AddSibling', 'add-sibling', () => import('./AddSiblingScreen')),
    defineScreen('JoinPreview', 'join/:code', () => import('./JoinPreviewScreen')),
  ],
  studentMenuItems: [{ order: 60, labelKey: 'joining.addSibling', icon: UserPlus, screen: 'AddSibling' }],
};
