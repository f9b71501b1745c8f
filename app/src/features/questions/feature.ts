import type { WorkspaceParams } from '@tuition/core/common';
import Library from 'lucide-react-native/icons/library';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    QuestionBank: WorkspaceParams;
    NewQuestion: WorkspaceParams;
    EditQuestion: WorkspaceParams & { questionId: string };
    ImportQuestions: WorkspaceParams;
  }
}

export const questionsFeature: AppFeature = {
  screens: [
    defineScreen('QuestionBank', `${STAFF_PATH}/questions`, () => import('./QuestionBankScreen')),
    defineScreen('NewQuestion', `${STAFF_PATH}/new-question`, () => import('./NewQuestionScreen')),
    defineScreen('EditQuestion', `${STAFF_PATH}/questions/:questionId`, () => import('./EditQuestionScreen')),
    defineScreen('ImportQuestions', `${STAFF_PATH}/paste-questions`, () => import('./ImportQuestionsScreen')),
  ],
  staffMenuItems: [
    {
      screen: 'QuestionBank',
      order: 30,
      labelKey: 'questions.title',
      icon: Library,
      permission: 'classwork.manage',
    },
  ],
};
