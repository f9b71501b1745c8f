import type { ActivityCategory } from '@tuition/core/activity';
import type { WorkspaceParams } from '@tuition/core/common';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Activity: WorkspaceParams & { category?: ActivityCategory | 'all' };
  }
}

export const activityFeature: AppFeature = {
  screens: [
    defineScreen('Activity', `${STAFF_PATH}/activity`, () => import('./ActivityScreen'), 'workspace.manage'),
  ],
  staffMenuItems: [
    {
      screen: 'Activity',
      order: 75,
      labelKey: 'activity.title',
      icon: ScrollText,
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
