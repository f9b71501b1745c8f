import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import type { LiveSessionParams } from '@tuition/core/live';
import Video from 'lucide-react-native/icons/video';
import { createLazySection, defineScreen, STAFF_PATH, STUDY_PATH, type AppFeature } from '../../navigation';
import { LazyRoomScreen } from './LazyRoomScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    LiveRoom: LiveSessionParams;
    StudentLiveRoom: LiveSessionParams & StudentParams;
    LiveAttendance: LiveSessionParams;
    Meetings: WorkspaceParams;
    NewMeeting: WorkspaceParams;
  }
}

const SESSION_PATH = 'live/:liveSessionId';
const section = { name: 'live', order: 40, labelKey: 'live.section' } as const;

export const liveFeature: AppFeature = {
  screens: [
    { name: 'LiveRoom', path: `${STAFF_PATH}/${SESSION_PATH}`, Component: LazyRoomScreen },
    { name: 'StudentLiveRoom', path: `${STUDY_PATH}/${SESSION_PATH}`, Component: LazyRoomScreen },
    defineScreen(
      'LiveAttendance',
      `${STAFF_PATH}/${SESSION_PATH}/attendance`,
      () => import('./LiveAttendanceScreen'),
    ),
    defineScreen('Meetings', `${STAFF_PATH}/meetings`, () => import('./MeetingsScreen')),
    defineScreen('NewMeeting', `${STAFF_PATH}/new-meeting`, () => import('./NewMeetingScreen')),
  ],
  batchSections: [
    { ...section, permission: 'live.host', Component: createLazySection(() => import('./BatchLiveSection')) },
  ],
  studentBatchSections: [{ ...section, Component: createLazySection(() => import('./StudentLiveSection')) }],
  staffMenuItems: [{ order: 35, labelKey: 'live.meetings.title', icon: Video, screen: 'Meetings' }],
};
