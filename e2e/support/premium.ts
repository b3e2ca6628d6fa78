import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { type Account, createAccount } from './api';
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
