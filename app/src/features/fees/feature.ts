import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import {
  createLazyScreen,
  createLazySection,
  defineScreen,
  STAFF_PATH,
  STUDY_PATH,
  type AppFeature,
} from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Fees: WorkspaceParams & { section?: string };
    StudentFees: StudentParams;
  }
}

const staffSection = { name: 'fees', labelKey: 'fees.title', permission: 'fees.manage' } as const;

export const feesFeature: AppFeature = {
  screens: [
    defineScreen('Fees', `${STAFF_PATH}/fees`, () => import('./overview/FeesScreen'), 'fees.manage'),
    defineScreen('StudentFees', `${STUDY_PATH}/fees`, () => import('./student/StudentFeesScreen')),
  ],
  staffMenuItems: [
    { screen: 'Fees', order: 10, labelKey: 'fees.title', icon: IndianRupee, permission: 'fees.manage' },
  ],
  batchSections: [
    { ...staffSection, order: 50, Component: createLazySection(() => import('./overview/BatchFeesSection')) },
  ],
  studentPageSections: [
    {
      ...staffSection,
      order: 20,
      Component: createLazySection(() => import('./statement/StatementSection')),
    },
  ],
  studentTabs: [
    {
      name: 'MyFees',
      path: 'fees',
      order: 60,
      labelKey: 'fees.title',
      icon: IndianRupee,
      Component: createLazyScreen(() => import('./student/MyFeesTab')),
    },
  ],
};
