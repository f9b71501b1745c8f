import type { WorkspaceParams } from '@tuition/core/common';
import Landmark from 'lucide-react-native/icons/landmark';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    PaymentSettings: WorkspaceParams;
  }
}

export const paymentLinksFeature: AppFeature = {
  screens: [
    defineScreen(
      'PaymentSettings',
      `${STAFF_PATH}/online-payments`,
      () => import('./PaymentSettingsScreen'),
      'workspace.manage',
    ),
  ],
  staffMenuItems: [
    {
      screen: 'PaymentSettings',
      order: 72,
      labelKey: 'paymentLinks.settings.title',
      icon: Landmark,
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
