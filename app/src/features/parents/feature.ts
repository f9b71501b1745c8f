import type { WorkspaceParams } from '@tuition/core/common';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { createLazySection, defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Parents: WorkspaceParams;
  }
}

const sharedFields = { labelKey: 'parents.title', permission: 'students.manage' } as const;

export const parentsFeature: AppFeature = {
  screens: [
    defineScreen('Parents', `${STAFF_PATH}/parents`, () => import('./ParentsScreen'), 'students.manage'),
  ],
  staffMenuItems: [{ ...sharedFields, screen: 'Parents', order: 24, icon: HeartHandshake }],
  studentPageSections: [
    {
      ...sharedFields,
      name: 'parents',
      order: 50,
      Component: createLazySection(() => import('./StudentParentsSection')),
    },
  ],
};
