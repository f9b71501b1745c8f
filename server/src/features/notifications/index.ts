export * from './queueNotification';
