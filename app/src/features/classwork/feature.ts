import type { BatchParams, StudentBatchParams } from '@tuition/core/common';
import { lazy } from 'react';
import { defineScreen, STAFF_BATCH_PATH, STUDY_BATCH_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    NewContent: BatchParams;
    Content: BatchParams & { contentId: string };
    Evaluate: BatchParams & { contentId: string; submissionId: string };
    StudentContent: StudentBatchParams & { contentId: string };
  }
}

const CONTENT_PATH = `${STAFF_BATCH_PATH}/content/:contentId`;

export const classworkFeature: AppFeature = {
  screens: [
    defineScreen('NewContent', `${STAFF_BATCH_PATH}/new-content`, () => import('./NewContentScreen')),
    defineScreen('Content', CONTENT_PATH, () => import('./ContentScreen')),
    defineScreen('Evaluate', `${CONTENT_PATH}/submissions/:submissionId`, () => import('./EvaluateScreen')),
    defineScreen(
      'StudentContent',
      `${STUDY_BATCH_PATH}/content/:contentId`,
      () => import('./StudentContentScreen'),
    ),
  ],
  batchSections: [
    {
      name: 'content',
      order: 10,
      labelKey: 'content.title',
      permission: 'classwork.manage',
      Component: lazy(() => import('./BatchContentSection')),
    },
  ],
  studentBatchSections: [
    {
      name: 'content',
      order: 10,
      labelKey: 'content.title',
      Component: lazy(() => import('./StudentContentSection')),
    },
  ],
};
