export * from './language';
export * from './useFormat';
