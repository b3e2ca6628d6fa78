import type { Page } from '@playwright/test';

import { getLocale } from '../../apps/mobile/src/i18n';
import { type Account, type AccountOptions, createAccount, requireData } from './api';

const TOKENS_STORAGE_KEY = 'xomnho.tokens';
const BLANK_PAGE_PATH = '/blank';

export type TabKey = 'chat' | 'money' | 'assistants' | 'calendar' | 'settings';

/** Launches the app signed in as `account`. Use it when a test creates data before the launch. */
export async function openApp(page: Page, { api, tokens }: Account): Promise<void> {
  await requireData(api.PATCH('/me', { body: { locale: getLocale() } }));

  // An init script would write the tokens again on each reload, and so undo a sign-out.
  await page.route(BLANK_PAGE_PATH, route => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: TOKENS_STORAGE_KEY,
    value: JSON.stringify(tokens),
  });
  await page.goto('/');
}

/** Signs in through the API, skipping the sign-in screens, and launches the app. */
export async function signIn(page: Page, options: AccountOptions = {}): Promise<Account> {
  const account = await createAccount(options);
  await openApp(page, account);
  return account;
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByTestId('composer-input').fill(text);
  await page.getByTestId('composer-send').click();
}

export async function openTab(page: Page, key: TabKey): Promise<void> {
  await page.getByTestId(`tab-${key}`).click();
}
