export * from './recordActivity';
