import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  goOffline,
  goOnline,
  openApp,
  openTab,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';
import { createAccountWithTransactions, type TransactionRow } from '../support/transactions';

async function openTransactions(page: Page, rows: TransactionRow[]) {
  await openApp(page, await createAccountWithTransactions(rows));
  await openTab(page, 'money');
}

test('transactions', async ({ page }) => {
  await openTransactions(page, [
    ['in', 'salary', 18_000_000, 'Lương'],
    ['out', 'housing', 4_500_000, 'Tiền nhà'],
    ['out', 'bills', 1_120_000, 'Tiền điện'],
    ['out', 'health', 65_000, 'Thuốc ho'],
    ['out', 'transport', 810_000, 'Vé tàu về quê'],
    ['out', 'shopping', 2_150_000, 'Áo dài Tết'],
    ['out', 'food', 3_105_000, 'Đi chợ Tết'],
    ['in', 'bonus', 6_500_000, 'Thưởng Tết'],
    ['out', 'food', 95_000, 'Thịt gà'],
  ]);
  await expect(page.getByTestId('balance')).toBeVisible();
  await captureScreen(page, 'transactions');
  await page.getByTestId('expense-chart').evaluate(chart => chart.scrollIntoView());
  await captureScreen(page, 'transactions-scrolled');
  await page.getByTestId('transaction-row').first().click();
  await captureScreen(page, 'transaction-edit');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await captureScreen(page, 'transaction-delete');
  await page
    .getByRole('button', { name: t('common.delete') })
    .last()
    .click();
  await expect(page.getByText(t('money.deleted'))).toBeVisible();
  await captureScreen(page, 'transaction-deleted');
});

test('transactions with the maximum amount', async ({ page }) => {
  await openTransactions(page, [
    ['in', 'investment', 1e12, 'Bán mảnh vườn ở quê của ông bà để lại từ năm ngoái'],
    ['out', 'entertainment', 1e12, ''],
    ['out', 'housing', 1e12, 'Mua nhà'],
  ]);
  await expect(page.getByTestId('balance')).toBeVisible();
  await captureScreen(page, 'transactions-maximum-amount');
  await page.getByTestId('transaction-row').first().click();
  await captureScreen(page, 'transaction-edit-maximum-amount');
});

test('transactions empty and offline', async ({ page }) => {
  await openTransactions(page, []);
  await expect(page.getByText(t('money.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'transactions-empty');
  await goOffline(page);
  await page.getByRole('button', { name: t('money.addTransaction') }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await captureScreen(page, 'transaction-add-invalid');
  await page.getByRole('textbox', { name: t('money.amount') }).fill('45k');
  await captureScreen(page, 'transaction-add');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'transactions-offline');
  await page.route('**/transactions', route =>
    route.fulfill({
      status: 400,
      json: { code: 'invalid_input', message: t('common.unexpectedError') },
    })
  );
  await goOnline(page);
  await expect(page.getByText(t('money.failed'))).toBeVisible();
  await captureScreen(page, 'transactions-failed-save');
});

test('transactions loading and failed', async ({ page }) => {
  await page.route('**/transactions?*', () => undefined);
  await openTransactions(page, []);
  await captureScreen(page, 'transactions-loading');
  await page.route('**/transactions?*', route => route.abort());
  await page.getByRole('button', { name: t('money.previousMonth') }).click();
  await expect(page.getByText(t('money.loadFailed'))).toBeVisible();
  await captureScreen(page, 'transactions-error');
});

test('transaction cards', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'hôm qua mua thịt gà 95k');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await page.getByTestId('card-amount').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transaction-card');
  await page.getByTestId('card-category').click();
  await captureScreen(page, 'transaction-card-category');
  await page.getByRole('radio', { name: t('category.food') }).click();
  await page.getByTestId('card-amount').click();
  await page.getByRole('textbox', { name: t('money.note') }).fill('gà'.repeat(60));
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'transaction-card-long-note');
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toBeVisible();
  await captureScreen(page, 'transaction-card-saved');
  await sendMessage(page, 'sáng phở 45k, đổ xăng 70k, mua khăn tặng mẹ 250k');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'transaction-card-several');
});
