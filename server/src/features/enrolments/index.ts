export { selectAdmissible } from './approveEnrolments';
export { createEnrolments, requestEnrolment } from './createEnrolments';
export { setEnrolmentStatus } from './saveEnrolments';
export { setExpiryDate } from './expiry';

export { areEnrolled } from './areEnrolled';
