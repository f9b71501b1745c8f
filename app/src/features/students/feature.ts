import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import Users from 'lucide-react-native/icons/users';
import {
  createLazyScreen,
  createLazySection,
  defineScreen,
  STAFF_PATH,
  type AppFeature,
} from '../../navigation';
import { MergedStudentRedirect } from './MergedStudentRedirect';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Student: StudentParams & { section?: string };
    AddStudent: WorkspaceParams & { batchId?: string };
    EditStudent: StudentParams;
    ConnectStudent: { token: string };
  }
}

const STUDENT_PAGE_PATH = `${STAFF_PATH}/students/:studentId`;

export const studentsFeature: AppFeature = {
  screens: [
    defineScreen('Student', STUDENT_PAGE_PATH, () => import('./StudentScreen')),
    defineScreen(
      'AddStudent',
      `${STAFF_PATH}/new-student`,
      () => import('./AddStudentScreen'),
      'students.manage',
    ),
    defineScreen(
      'EditStudent',
      `${STUDENT_PAGE_PATH}/edit`,
      () => import('./EditStudentScreen'),
      'students.manage',
    ),
    defineScreen('ConnectStudent', 'connect/:token', () => import('./ConnectStudentScreen')),
  ],
  staffTabs: [
    {
      name: 'Students',
      path: 'students',
      order: 30,
      labelKey: 'enrolments.title',
      icon: Users,
      Component: createLazyScreen(() => import('./StudentsTab')),
    },
  ],
  backgroundComponents: [{ name: 'mergedStudentRedirect', order: 50, Component: MergedStudentRedirect }],
  studentPageSections: [
    {
      name: 'overview',
      order: 0,
      labelKey: 'students.overview',
      Component: createLazySection(() => import('./OverviewSection')),
    },
  ],
};
