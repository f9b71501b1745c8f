import type { BatchParams } from '@tuition/core/common';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { createLazySection, defineScreen, STAFF_BATCH_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Gradebook: BatchParams;
    MarksGrid: BatchParams & { contentId: string };
    MyMarks: undefined;
  }
}

export const marksFeature: AppFeature = {
  screens: [
    defineScreen(
      'Gradebook',
      `${STAFF_BATCH_PATH}/gradebook`,
      () => import('./GradebookScreen'),
      'classwork.manage',
    ),
    defineScreen(
      'MarksGrid',
      `${STAFF_BATCH_PATH}/content/:contentId/marks`,
      () => import('./MarksGridScreen'),
      'classwork.manage',
    ),
    defineScreen('MyMarks', 'my-marks', () => import('./MyMarksScreen')),
  ],
  studentMenuItems: [{ screen: 'MyMarks', order: 20, labelKey: 'marks.myMarks', icon: ChartLine }],
  studentPageSections: [
    {
      name: 'marks',
      order: 30,
      labelKey: 'marks.title',
      permission: 'classwork.manage',
      Component: createLazySection(() => import('./StudentMarksSection')),
    },
  ],
};
