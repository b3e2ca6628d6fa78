import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  createAccount,
  expect,
  goOffline,
  goOnline,
  openApp,
  openTab,
  sendMessage,
  t,
  test,
} from './support';
import { createAccountWithTransactions, openSearch } from './support/transactions';

async function openAccount(page: Page) {
  const account = await createAccountWithTransactions([
    ['out', 'bills', 420_000, 'Tiền điện', '2024-03-05'],
    ['out', 'food', 95_000, 'Bún "bò", Huế'],
  ]);
  await openApp(page, account);
  return account;
}

function getRows(page: Page) {
  return page.getByTestId('transaction-row').filter({ visible: true });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('search finds another month without diacritics, and undo restores a deleted result', async ({
  page,
}) => {
  await openAccount(page);
  await openSearch(page);
  await page.getByRole('searchbox').fill('DIEN');
  await expect(getRows(page)).toHaveText([/Tiền điện/]);
  await getRows(page).click();
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('money.deleteTitle'))).toBeVisible();
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('money.search.emptyTitle'))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, t('common.undo'));

  await expect(getRows(page)).toHaveText([/Tiền điện.*420\.000/]);
});

test('the exported file keeps its byte order mark', async ({ page }) => {
  await openAccount(page);
  await openSearch(page);
  const download = page.waitForEvent('download');

  await pressButton(page, t('money.export.all'));

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFFNgày,.*\r\n.*"Bún ""bò"", Huế"\r\n2024-03-05,.*Tiền điện\r\n$/);
});

test('a question in chat is answered with the matching transaction', async ({ page }) => {
  await openAccount(page);

  await sendMessage(page, 'tiền điện tháng 3/2024 hết bao nhiêu');

  await expect(page.getByTestId('money-answer')).toContainText(/Tiền điện.*420\.000/);
});

test('a transaction queued offline appears on a second device after the reconnect', async ({
  browser,
  page,
}) => {
  const account = await openAccount(page);
  const secondDevice = await browser.newContext();
  const secondPage = await secondDevice.newPage();
  await openApp(secondPage, await createAccount({ email: account.email }));
  await openTab(secondPage, 'money');
  await expect(getRows(secondPage)).toHaveCount(1);
  await openTab(page, 'money');
  await expect(getRows(page)).toHaveCount(1);
  await goOffline(page);
  await pressButton(page, t('money.addTransaction'));
  await page.getByRole('textbox', { name: t('money.amount') }).fill('45k');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('money.queued'))).toBeVisible();

  await goOnline(page);

  await expect(getRows(secondPage)).toHaveText([/45\.000/, /95\.000/]);
  await secondDevice.close();
});
