export { buildRunningSessionsLookup, selectJoinableSessions, type SessionAudience } from './admission';
export { getVideoMinutesUsed } from './videoMinutes';
