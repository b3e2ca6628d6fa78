import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const PREVIEW_FILES = `${PREVIEW_URL}/**`;

/** Disconnects the device. The app's own files still load, so `page.reload()` is a relaunch. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a fulfilled document as a public site, which needs permission to call the API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(PREVIEW_FILES, async route => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
