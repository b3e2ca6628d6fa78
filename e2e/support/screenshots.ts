import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../scripts/lib/paths';

// React Native animates from JavaScript in the preview, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 500;

/** Writes output/screenshots/<variant>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete || !image.checkVisibility())
  );
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'output/screenshots', variant, `${name}.png`),
    animations: 'disabled',
  });
}
