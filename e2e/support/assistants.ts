import type { Locator, Page } from '@playwright/test';

import { API_URL } from './addresses';
import type { AssistantKey } from './api';
import { openTab } from './app';

export async function openAssistantScreen(page: Page, key: AssistantKey): Promise<void> {
  await openTab(page, 'assistants');
  await page.getByTestId(`assistant-tile-${key}`).click();
}

/** The topmost button whose accessible name is exactly `name`. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Delays the API requests whose path starts with `path`, until the returned function is called. */
export async function suspendRequests(page: Page, path: string): Promise<() => void> {
  let resumeRequests = () => {};
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(
    url => url.href.startsWith(API_URL + path),
    async route => {
      await resumption;
      await route.continue();
    }
  );
  return resumeRequests;
}
