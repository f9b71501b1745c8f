import type { BatchParams } from '@tuition/core/common';
import { createLazySection, defineScreen, STAFF_BATCH_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    PromoteBatch: BatchParams;
  }
}

export const enrolmentsFeature: AppFeature = {
  screens: [
    defineScreen(
      'PromoteBatch',
      `${STAFF_BATCH_PATH}/promote`,
      () => import('./PromoteBatchScreen'),
      'students.manage',
    ),
  ],
  batchSections: [
    {
      name: 'students',
      order: 20,
      labelKey: 'enrolments.title',
      Component: createLazySection(() => import('./BatchStudentsSection')),
    },
  ],
};
