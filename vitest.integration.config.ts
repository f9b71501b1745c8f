import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** The tests that need a production build, or a program that `npm test` does not. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['server/**/*.integration.test.ts'],
    exclude: ['**/node_modules/**'],
    testTimeout: 180_000,
  },
});
