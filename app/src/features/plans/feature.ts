import type { WorkspaceParams } from '@tuition/core/common';
import Gem from 'lucide-react-native/icons/gem';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';
import { PurchaseRecovery } from './PurchaseRecovery';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Plan: WorkspaceParams;
  }
}

export const plansFeature: AppFeature = {
  screens: [defineScreen('Plan', `${STAFF_PATH}/plan`, () => import('./PlanScreen'), 'workspace.manage')],
  backgroundComponents: [{ name: 'PurchaseRecovery', order: 80, Component: PurchaseRecovery }],
  staffMenuItems: [
    {
      screen: 'Plan',
      order: 80,
      labelKey: 'plans.title',
      icon: Gem,
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
