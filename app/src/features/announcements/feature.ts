import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { createLazyScreen, defineScreen, STAFF_PATH, STUDY_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    NewAnnouncement: WorkspaceParams;
    Announcement: WorkspaceParams & { announcementId: string };
    StudentAnnouncement: StudentParams & { announcementId: string };
  }
}

export const announcementsFeature: AppFeature = {
  screens: [
    defineScreen(
      'NewAnnouncement',
      `${STAFF_PATH}/new-announcement`,
      () => import('./NewAnnouncementScreen'),
    ),
    defineScreen(
      'Announcement',
      `${STAFF_PATH}/announcements/:announcementId`,
      () => import('./AnnouncementScreen'),
    ),
    defineScreen(
      'StudentAnnouncement',
      `${STUDY_PATH}/announcements/:announcementId`,
      () => import('./StudentAnnouncementScreen'),
    ),
  ],
  studentTabs: [
    {
      name: 'Announcements',
      path: 'announcements',
      order: 50,
      labelKey: 'announcements.studentTab',
      icon: Megaphone,
      Component: createLazyScreen(() => import('./StudentAnnouncementsTab')),
    },
  ],
};
