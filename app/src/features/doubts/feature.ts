import type { BatchParams, StudentBatchParams } from '@tuition/core/common';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {
  createLazyScreen,
  createLazySection,
  defineScreen,
  STAFF_BATCH_PATH,
  STUDY_BATCH_PATH,
  type AppFeature,
} from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    AskDoubt: StudentBatchParams;
    Doubt: BatchParams & { doubtId: string };
    StudentDoubt: StudentBatchParams & { doubtId: string };
  }
}

const doubtsSection = { name: 'doubts', order: 30, labelKey: 'doubts.title' } as const;

export const doubtsFeature: AppFeature = {
  screens: [
    defineScreen('AskDoubt', `${STUDY_BATCH_PATH}/ask-doubt`, async () => ({
      default: (await import('./askingScreens')).AskDoubtScreen,
    })),
    defineScreen('Doubt', `${STAFF_BATCH_PATH}/doubts/:doubtId`, () => import('./DoubtScreen')),
    defineScreen('StudentDoubt', `${STUDY_BATCH_PATH}/doubts/:doubtId`, () => import('./DoubtScreen')),
  ],
  staffTabs: [
    {
      name: 'Messages',
      path: 'messages',
      order: 50,
      labelKey: 'doubts.messages',
      icon: MessagesSquare,
      Component: createLazyScreen(() => import('./MessagesTab')),
    },
  ],
  batchSections: [
    {
      ...doubtsSection,
      permission: 'doubts.answer',
      Component: createLazySection(() => import('./DoubtInbox')),
    },
  ],
  studentBatchSections: [
    {
      ...doubtsSection,
      Component: createLazySection(async () => ({
        default: (await import('./askingScreens')).StudentDoubtsSection,
      })),
    },
  ],
};
