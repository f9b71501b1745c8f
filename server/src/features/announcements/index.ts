export { listRecentAnnouncements } from './studentAnnouncements';
