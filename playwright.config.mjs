import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { ...PHONE_CONTEXT, baseURL: process.env.PREVIEW_URL, launchOptions: getLaunchOptions() },
});
