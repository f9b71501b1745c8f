import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { lazy } from 'react';
import { createLazyScreen, defineScreen, STAFF_PATH, STUDY_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Timetable: WorkspaceParams & { date?: string };
    Holidays: WorkspaceParams;
    StudentTimetable: StudentParams & { date?: string };
  }
}

const menuEntry = { labelKey: 'timetable.title', icon: CalendarDays } as const;

export const timetableFeature: AppFeature = {
  screens: [
    defineScreen('Timetable', `${STAFF_PATH}/timetable`, () => import('./TimetableScreen')),
    defineScreen('Holidays', `${STAFF_PATH}/holidays`, () => import('./HolidaysScreen')),
    defineScreen('StudentTimetable', `${STUDY_PATH}/timetable`, () => import('./StudentTimetableScreen')),
  ],
  staffMenuItems: [{ ...menuEntry, screen: 'Timetable', order: 20 }],
  studentTabs: [
    {
      ...menuEntry,
      name: 'MyTimetable',
      path: 'timetable',
      order: 20,
      Component: createLazyScreen(() => import('./StudentTimetableTab')),
    },
  ],
  backgroundComponents: [
    { name: 'WeekPrefetch', order: 50, Component: lazy(() => import('./WeekPrefetch')) },
  ],
};
