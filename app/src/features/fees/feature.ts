import { lazy } from 'react';
import type { AppFeature } from '../../navigation';

export const feesFeature: AppFeature = {
  batchSections: [
    {
      name: 'fees',
      order: 50,
      labelKey: 'fees.title',
      permission: 'fees.manage',
      Component: lazy(() => import('./BatchFeesSection')),
    },
  ],
};
