import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import { findServerPython } from '../../scripts/lib/python';
import { t } from './translation';

const IMAGE_EXPRESSIONS = {
  blank: 'None',
  meal: 'draw_noodle_soup()',
  receipt: 'draw_receipt()',
};

/** The first analysis loads a model. */
export const ANALYSIS_TIMEOUT = { timeout: 60_000 };

/** Draws a JPEG with the helpers of the server's tests. */
export function drawImage(name: keyof typeof IMAGE_EXPRESSIONS) {
  const script = [
    'import sys',
    'from photos.meals.tests.images import draw_noodle_soup',
    'from photos.tests.images import draw_receipt, encode_image',
    `sys.stdout.buffer.write(encode_image(${IMAGE_EXPRESSIONS[name]}))`,
  ].join('\n');
  const buffer = execFileSync(findServerPython(), ['-c', script], { cwd: SERVER_DIRECTORY });
  return { buffer, mimeType: 'image/jpeg', name: `${name}.jpg` };
}

type ImageFile = ReturnType<typeof drawImage>;

/** Chooses `file` from the library, on the open capture sheet. */
export async function chooseImage(page: Page, file: ImageFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.sources.library') }).click();
  await (await fileChooser).setFiles(file);
}

export async function sendPhoto(page: Page, kind: 'receipt' | 'meal', file: ImageFile) {
  await page.getByTestId('composer-photo').click();
  await page.getByRole('radio', { name: t(`photos.kinds.${kind}`) }).click();
  await chooseImage(page, file);
}
