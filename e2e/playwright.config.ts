import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

// Workers inherit this, so that simultaneous runs each keep one output directory of their own.
process.env.SILTLINE_E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: `test-results/${process.env.SILTLINE_E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    // West of both UTC and the test organizations, where a date that passes through `Date` shifts.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
