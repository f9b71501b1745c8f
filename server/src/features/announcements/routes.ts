import { enrolledAccountApi, staffApi, studentApi } from '../../http';
import { listReceipts } from './listReceipts';
import {
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  sendAnnouncement,
} from './staffAnnouncements';
import {
  getStudentAnnouncement,
  listStudentAnnouncements,
  markAnnouncementRead,
} from './studentAnnouncements';

export const announcementsRoutes = {
  list: staffApi.announcements.list.handler(({ context, input }) => listAnnouncements(context, input)),
  send: staffApi.announcements.send.handler(async ({ context, input }) => ({
    id: await sendAnnouncement(context, input),
  })),
  get: staffApi.announcements.get.handler(({ context, input }) =>
    getAnnouncement(context, input.announcementId),
  ),
  listReceipts: staffApi.announcements.listReceipts.handler(({ context, input }) =>
    listReceipts(context, input),
  ),
  delete: staffApi.announcements.delete.handler(({ context, input }) =>
    deleteAnnouncement(context, input.announcementId),
  ),
  listForStudent: enrolledAccountApi.announcements.listForStudent.handler(({ context, input }) =>
    listStudentAnnouncements(context, input),
  ),
  getForStudent: studentApi.announcements.getForStudent.handler(({ context, input }) =>
    getStudentAnnouncement(context, input.announcementId),
  ),
  markRead: studentApi.announcements.markRead.handler(({ context, input }) =>
    markAnnouncementRead(context, input.announcementId),
  ),
};
