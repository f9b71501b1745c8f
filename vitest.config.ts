import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,dev,faults}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.integration.test.ts'],
    globalSetup: 'dev/testing/startTestDatabase.ts',
    setupFiles: 'dev/testing/seedPropertyTests.ts',
    // Each file starts its own server and database, so the files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
