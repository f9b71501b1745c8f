import type { BatchParams, StudentBatchParams, WorkspaceParams } from '@tuition/core/common';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {
  createLazyScreen,
  defineScreen,
  STAFF_BATCH_PATH,
  STAFF_PATH,
  STUDY_BATCH_PATH,
  type AppFeature,
} from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    NewBatch: WorkspaceParams;
    EditBatch: BatchParams;
    Batch: BatchParams & { section?: string };
    BatchInvite: BatchParams;
    StudentBatch: StudentBatchParams & { section?: string };
  }
}

export const batchesFeature: AppFeature = {
  screens: [
    defineScreen('NewBatch', `${STAFF_PATH}/new-batch`, () => import('./NewBatchScreen'), 'batches.manage'),
    defineScreen(
      'EditBatch',
      `${STAFF_BATCH_PATH}/edit`,
      () => import('./EditBatchScreen'),
      'batches.manage',
    ),
    defineScreen('Batch', STAFF_BATCH_PATH, () => import('./BatchScreen')),
    defineScreen(
      'BatchInvite',
      `${STAFF_BATCH_PATH}/invite`,
      () => import('./BatchInviteScreen'),
      'students.manage',
    ),
    defineScreen('StudentBatch', STUDY_BATCH_PATH, () => import('./StudentBatchScreen')),
  ],
  staffTabs: [
    {
      name: 'Batches',
      path: 'batches',
      order: 20,
      labelKey: 'batches.title',
      icon: LibraryBig,
      Component: createLazyScreen(() => import('./BatchesTab')),
    },
  ],
};
