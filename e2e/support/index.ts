export { expect } from '@playwright/test';
export * from './actions';
export * from './captureScreen';
export * from './fixtures';
