import { test as base, expect } from '@playwright/test';

import { i18n } from '../../apps/mobile/src/i18n';
import { buildUniqueEmail } from './api';
import { emulateFontScale } from './fontScale';

const DEFAULT_FONT_SIZE_PX = 16;

export interface PreviewOptions {
  /** The system's text size, where 1 is the default size. */
  fontScale: number;
  /** The heights of the status bar and the home indicator. */
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  /** An address at example.test that no other test uses. */
  email: string;
}

export const test = base.extend<PreviewOptions & Fixtures>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  page: async ({ context, page, fontScale, safeAreaInsets }, use) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await devTools.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_FONT_SIZE_PX * fontScale },
    });
    await use(page);
    // A route handler that is still fetching would fail when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  email: ({}, use) => use(buildUniqueEmail()),

  context: async ({ context, fontScale, locale }, use) => {
    await i18n.changeLanguage(locale?.split('-')[0]);
    const uncaughtErrors: string[] = [];
    context.on('weberror', webError => {
      const error = webError.error();
      uncaughtErrors.push(error.stack || error.message);
    });
    if (fontScale !== 1) {
      await emulateFontScale(context, fontScale);
    }
    await use(context);
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
});
