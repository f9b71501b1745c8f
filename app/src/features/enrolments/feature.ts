import Users from 'lucide-react-native/icons/users';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation';

export const enrolmentsFeature: AppFeature = {
  staffTabs: [
    {
      name: 'Students',
      path: 'students',
      order: 30,
      labelKey: 'enrolments.title',
      icon: Users,
      Component: lazy(() => import('./StudentsTab')),
    },
  ],
  batchSections: [
    {
      name: 'students',
      order: 20,
      labelKey: 'enrolments.title',
      Component: lazy(() => import('./BatchStudentsSection')),
    },
  ],
};
