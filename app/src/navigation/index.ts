export type { AppFeature, TabProps } from './AppFeature';
export { useExtensions } from './extensions';
export { createLazyScreen, createLazySection } from './lazyComponents';
export * from './screens';
