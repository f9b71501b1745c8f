export { createPendingEnrolments } from './createEnrolments';
export { setEnrolmentStatus } from './setEnrolmentStatus';
