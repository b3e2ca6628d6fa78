import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { type Account, createAccount, requireData } from './api';
import { openApp, openTab } from './app';
import { t } from './translation';

export async function signInWithTransactions(page: Page, count: number): Promise<Account> {
  const account = await createAccount();
  const response = await page.request.post(`${API_URL}/dev/transactions`, {
    data: { count },
    headers: { Authorization: `Bearer ${account.tokens.accessToken}` },
  });
  await expect(response).toBeOK();
  await openApp(page, account);
  return account;
}

/** Buys a plan in Google Play, which is not the preview's store, and pauses it. */
export async function createPausedPlayPlan(page: Page, { api }: Account): Promise<void> {
  const { billingAccountId } = await requireData(api.GET('/me'));
  const purchase = await page.request.post(`${API_URL}/dev/store/purchases`, {
    data: { billingAccountId, plan: 'monthly', platform: 'android' },
  });
  const { receipt } = (await purchase.json()) as { receipt: string };
  await requireData(api.POST('/subscription/verify', { body: { platform: 'android', receipt } }));
  const pause = await page.request.post(`${API_URL}/dev/store/purchases/${receipt}/events`, {
    data: { event: 'pause' },
  });
  await expect(pause).toBeOK();
}

/** Runs a command of the fake store's dialog, by its label in dev/billing. */
export async function runStoreCommand(page: Page, label: string): Promise<void> {
  const dialog = page.getByRole('dialog', { name: 'Fake store' });
  await page.keyboard.press('Alt+KeyB');
  await dialog.getByRole('button', { name: label, exact: true }).click();
  await expect(dialog).toBeHidden();
}

export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, 'settings');
  await page.getByTestId('plan-card').click();
}

/** Buys the monthly plan on the open paywall, and leaves the confirmation screen. */
export async function buyMonthlyPlan(page: Page): Promise<void> {
  await page.getByTestId('plan-monthly').click();
  await page.getByTestId('purchase-button').click();
  await page.getByRole('button', { name: t('subscription.activated.continue') }).click();
}
