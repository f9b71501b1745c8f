export { getVideoMinutesUsed } from './videoMinutes';
