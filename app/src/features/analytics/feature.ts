import type { WorkspaceParams } from '@tuition/core/common';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Analytics: WorkspaceParams & { batchId?: string };
  }
}

export const analyticsFeature: AppFeature = {
  screens: [defineScreen('Analytics', `${STAFF_PATH}/analytics`, () => import('./AnalyticsScreen'))],
  staffMenuItems: [{ screen: 'Analytics', order: 60, labelKey: 'analytics.title', icon: ChartLine }],
};
