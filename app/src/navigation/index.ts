export type { AppFeature, TabProps } from './AppFeature';
export { useExtensions } from './extensions';
export * from './screens';
