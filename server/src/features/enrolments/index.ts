export { selectAdmissible } from './approveEnrolments';
export { createPendingEnrolments, requestEnrolment } from './createEnrolments';
export { setEnrolmentStatus } from './setEnrolmentStatus';
export { setExpiryDate } from './expiry';
