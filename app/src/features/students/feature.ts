import type { StudentParams } from '@tuition/core/common';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Student: StudentParams & { section?: string };
  }
}

export const studentsFeature: AppFeature = {
  screens: [defineScreen('Student', `${STAFF_PATH}/students/:studentId`, () => import('./StudentScreen'))],
};
