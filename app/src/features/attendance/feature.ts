import type { BatchParams, WorkspaceParams } from '@tuition/core/common';
import type { ClassParams } from '@tuition/core/timetable';
import UserCheck from 'lucide-react-native/icons/user-check';
import {
  createLazySection,
  defineScreen,
  STAFF_BATCH_PATH,
  STAFF_PATH,
  type AppFeature,
} from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Attendance: ClassParams;
    Registers: WorkspaceParams;
    Register: BatchParams & { month?: string };
  }
}

export const attendanceFeature: AppFeature = {
  screens: [
    defineScreen(
      'Attendance',
      `${STAFF_BATCH_PATH}/attendance/:classKey`,
      () => import('./AttendanceScreen'),
    ),
    defineScreen('Registers', `${STAFF_PATH}/attendance`, () => import('./RegistersScreen')),
    defineScreen('Register', `${STAFF_BATCH_PATH}/register`, () => import('./RegisterScreen')),
  ],
  staffMenuItems: [{ screen: 'Registers', order: 22, labelKey: 'attendance.title', icon: UserCheck }],
  studentPageSections: [
    {
      name: 'attendance',
      order: 20,
      labelKey: 'attendance.title',
      Component: createLazySection(() => import('./StudentAttendanceSection')),
    },
  ],
};
