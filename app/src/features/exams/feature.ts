import type { BatchParams } from '@tuition/core/common';
import type { ExamParams, StudentExamParams } from '@tuition/core/exams';
import { defineScreen, STAFF_BATCH_PATH, STUDY_BATCH_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    NewExam: BatchParams;
    Exam: ExamParams & { section?: string };
    ExamSchedule: ExamParams;
    StudentExam: StudentExamParams;
    ExamSolutions: StudentExamParams;
  }
}

const EXAM_PATH = `${STAFF_BATCH_PATH}/tests/:contentId`;
const STUDENT_EXAM_PATH = `${STUDY_BATCH_PATH}/tests/:contentId`;

export const examsFeature: AppFeature = {
  screens: [
    defineScreen('NewExam', `${STAFF_BATCH_PATH}/new-test`, () => import('./editor/NewExamScreen')),
    defineScreen('Exam', EXAM_PATH, () => import('./results/ExamScreen')),
    defineScreen('ExamSchedule', `${EXAM_PATH}/edit`, () => import('./editor/ExamScheduleScreen')),
    defineScreen('StudentExam', STUDENT_EXAM_PATH, () => import('./study/StudentExamScreen')),
    defineScreen(
      'ExamSolutions',
      `${STUDENT_EXAM_PATH}/solutions`,
      () => import('./study/ExamSolutionsScreen'),
    ),
  ],
};
