export { useApiClient } from './ApiClientContext';
export type { ApiClient } from './createApiClient';
export * from './errors';
export * from './refreshQueries';
export * from './routes';
export * from './useApiQuery';
export * from './useApiWrite';
export * from './useIsOnline';
export * from './usePrefetch';
