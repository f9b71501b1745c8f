export { SentAnnouncements } from './SentAnnouncements';
export { StudentAnnouncementRow } from './StudentAnnouncementRow';
