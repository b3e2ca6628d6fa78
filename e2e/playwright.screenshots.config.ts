import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';
import type { PreviewOptions } from './support/fixtures';

// Each project is a variant. Select others with --project=<name>, or all with --project='*'.
export default defineConfig<PreviewOptions>({
  ...testConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../output/screenshot-failures',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'vi-light-390x844' },
    { name: 'en-dark-390x844', default: false, use: { locale: 'en-US', colorScheme: 'dark' } },
    {
      name: 'vi-light-360x640',
      default: false,
      use: { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
    },
    { name: 'vi-large-text', default: false, use: { fontScale: 2 } },
  ],
});
