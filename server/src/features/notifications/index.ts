export * from './markPathRead';
export * from './queueNotification';
