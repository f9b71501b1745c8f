export { createLink as createPaymentLink } from './links';
export { canCollectOnline } from './settings';
