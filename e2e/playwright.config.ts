import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, USE_DEV_SERVER } from './support/addresses';
import { buildLaunchOptions } from './support/chromium';
import { buildWebServers } from './support/webServers';

const TIME_ZONE = 'Asia/Ho_Chi_Minh';
// Tests compute sample dates in Node, whose current date must be the browser's.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../output/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Metro builds the development bundle during the first page load.
  timeout: USE_DEV_SERVER ? 180_000 : 60_000,
  expect: { timeout: 10_000 },
  workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 2),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: buildLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'vi-VN',
    timezoneId: TIME_ZONE,
    // The preview animates from JavaScript, so a sheet can slide away between press and release.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: USE_DEV_SERVER ? undefined : buildWebServers(),
});
