import { defineConfig } from '@playwright/test';
import { buildMediaLaunchOptions } from '../../dev/testing/mediaChromium';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.janus.ts',
  globalSetup: '../../dev/testing/startTestDatabase.ts',
  // Encoding three layers of video takes most of a core.
  workers: 1,
  expect: { timeout: 60_000 },
  use: { ...baseConfig.use, actionTimeout: 60_000, launchOptions: buildMediaLaunchOptions() },
});
