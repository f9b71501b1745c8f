export { listJoinableSessions } from './admission';
export { getVideoMinutesUsed } from './videoMinutes';
