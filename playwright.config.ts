import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './dev/testing/startTestDatabase.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, launchOptions: buildLaunchOptions(), screenshot: 'only-on-failure' },
});
