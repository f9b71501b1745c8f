import type { BatchParams, StudentBatchParams, WorkspaceParams } from '@tuition/core/common';
import {
  createLazySection,
  defineScreen,
  STAFF_BATCH_PATH,
  STAFF_PATH,
  STUDY_BATCH_PATH,
  type AppFeature,
} from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    NewContent: BatchParams & { preset?: 'paperTest' };
    EditContent: BatchParams & { contentId: string };
    Content: BatchParams & { contentId: string; section?: string };
    Evaluate: BatchParams & { contentId: string; submissionId: string };
    PendingSubmissions: WorkspaceParams;
    StudentContent: StudentBatchParams & { contentId: string };
  }
}

const CONTENT_PATH = `${STAFF_BATCH_PATH}/content/:contentId`;

export const classworkFeature: AppFeature = {
  screens: [
    defineScreen('NewContent', `${STAFF_BATCH_PATH}/new-content`, () => import('./editor/NewContentScreen')),
    defineScreen('EditContent', `${CONTENT_PATH}/edit`, () => import('./editor/EditContentScreen')),
    defineScreen('Content', CONTENT_PATH, () => import('./ContentScreen')),
    defineScreen(
      'Evaluate',
      `${CONTENT_PATH}/submissions/:submissionId`,
      () => import('./evaluate/EvaluateScreen'),
    ),
    defineScreen(
      'PendingSubmissions',
      `${STAFF_PATH}/to-evaluate`,
      () => import('./PendingSubmissionsScreen'),
    ),
    defineScreen(
      'StudentContent',
      `${STUDY_BATCH_PATH}/content/:contentId`,
      () => import('./study/StudentContentScreen'),
    ),
  ],
  batchSections: [
    {
      name: 'content',
      order: 10,
      labelKey: 'content.title',
      permission: 'classwork.manage',
      Component: createLazySection(() => import('./BatchContentSection')),
    },
  ],
  studentBatchSections: [
    {
      name: 'content',
      order: 10,
      labelKey: 'content.title',
      Component: createLazySection(() => import('./study/StudentContentSection')),
    },
  ],
};
