import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, openApp, openTab, requireData, t, test } from './support';
import { createAccountWithTransactions } from './support/transactions';

/** Opens the Money tab of an account that has `transactionCount` expenses of 95,000 ₫ today. */
async function openTransactions(page: Page, transactionCount = 0) {
  const account = await createAccountWithTransactions(
    Array.from({ length: transactionCount }, (_, index) => [
      'out',
      'food',
      95_000,
      `Thịt gà #${index}`,
    ])
  );
  await openApp(page, account);
  await openTab(page, 'money');
  await expect(
    transactionCount ? page.getByTestId('balance') : page.getByText(t('money.emptyTitle'))
  ).toBeVisible();
  return async () => (await requireData(account.api.GET('/transactions'))).results;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function getAmountInput(page: Page) {
  return page.getByRole('textbox', { name: t('money.amount') });
}

async function startTransaction(page: Page, amount: string) {
  await pressButton(page, t('money.addTransaction'));
  await getAmountInput(page).fill(amount);
}

async function editAmount(page: Page, amount: string) {
  await page.getByTestId('transaction-row').click();
  await getAmountInput(page).fill(amount);
  await pressButton(page, t('common.saveChanges'));
}

async function pickDate(page: Page, date: string) {
  await page.getByRole('button', { name: new RegExp(`^${t('money.date')}`) }).click();
  await page.getByTestId('date-time-input').fill(date);
  await pressButton(page, t('common.done'));
}

async function addOfflineTransaction(page: Page) {
  await goOffline(page);
  await startTransaction(page, '45k');
  await pressButton(page, t('common.save'));
  await expect(page.getByTestId('transaction-row')).toContainText(t('money.queued'));
}

async function addRefusedTransaction(page: Page) {
  await addOfflineTransaction(page);
  await page.route(
    '**/transactions',
    route =>
      route.fulfill({
        status: 400,
        json: { code: 'invalid_input', message: 'Ngày chưa đúng.' },
      }),
    { times: 1 }
  );
  await goOnline(page);
  await expect(page.getByText('Ngày chưa đúng.')).toBeVisible();
}

test('an added transaction is stored with every field', async ({ page }) => {
  const listTransactions = await openTransactions(page);

  await startTransaction(page, '1,25tr');
  await page.getByRole('tab', { name: t('money.directions.in') }).click();
  await page.getByRole('radio', { name: t('category.bonus') }).click();
  await page.getByRole('textbox', { name: t('money.note') }).fill(' Thưởng Tết ');
  await pressButton(page, t('common.save'));

  await expect(page.getByTestId('transaction-row')).toContainText('+1.250.000 ₫');
  // The row is shown from the outbox, before the server has it.
  await expect.poll(listTransactions).toMatchObject([
    {
      amount: 1_250_000,
      direction: 'in',
      category: 'bonus',
      note: 'Thưởng Tết',
      source: 'manual',
    },
  ]);
});

test('a save in another month opens that month', async ({ page }) => {
  await openTransactions(page);

  await startTransaction(page, '45k');
  await pickDate(page, '2024-02-29');
  await pressButton(page, t('common.save'));

  await expect(page.getByText('Thg 2, 2024')).toBeVisible();
  await expect(page.getByTestId('transaction-row')).toContainText('−45.000 ₫');
});

test("the server's error for a field keeps the form open", async ({ page }) => {
  await openTransactions(page);

  await startTransaction(page, '45k');
  await pickDate(page, '1500-01-01');
  await pressButton(page, t('common.save'));

  // The banner and the date field's error.
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(2);
  await expect(getAmountInput(page)).toHaveValue('45.000');
});

test('an amount above the maximum names the maximum', async ({ page }) => {
  await openTransactions(page);

  await startTransaction(page, '1000000000001');
  await pressButton(page, t('common.save'));

  await expect(page.getByText('Số tiền nhiều nhất là 1.000.000.000.000 ₫.')).toBeVisible();
});

test('cancelling asks before it discards the input', async ({ page }) => {
  await openTransactions(page);

  await startTransaction(page, '45k');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.keepEditing'));

  await expect(getAmountInput(page)).toHaveValue('45.000');
});

test('an edit updates the totals', async ({ page }) => {
  await openTransactions(page, 1);

  await editAmount(page, '120000');

  await expect(page.getByTestId('total-out')).toContainText('120.000 ₫');
});

test('a delete removes the transaction', async ({ page }) => {
  const listTransactions = await openTransactions(page, 1);

  await page.getByTestId('transaction-row').click();
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('money.deleteTitle'))).toBeVisible();
  await pressButton(page, t('common.delete'));

  await expect(page.getByText(t('money.emptyTitle'))).toBeVisible();
  expect(await listTransactions()).toEqual([]);
});

test('an offline edit asks for a connection and keeps the input', async ({ page }) => {
  await openTransactions(page, 1);
  await goOffline(page);

  await editAmount(page, '120000');

  await expect(page.getByText(t('common.connectionRequired'))).toBeVisible();
  await expect(getAmountInput(page)).toHaveValue('120.000');
});

test('a transaction added offline is sent after a relaunch and a reconnect', async ({ page }) => {
  const listTransactions = await openTransactions(page);
  await addOfflineTransaction(page);

  await page.reload();
  await openTab(page, 'money');
  await expect(page.getByText(t('money.queued'))).toBeVisible();
  await goOnline(page);

  await expect(page.getByTestId('total-out')).toContainText('45.000 ₫');
  expect(await listTransactions()).toHaveLength(1);
});

test('a refused transaction can be retried', async ({ page }) => {
  await openTransactions(page);
  await addRefusedTransaction(page);

  await pressButton(page, t('common.retry'));

  await expect(page.getByTestId('total-out')).toContainText('45.000 ₫');
});

test('a refused transaction can be edited', async ({ page }) => {
  const listTransactions = await openTransactions(page);
  await addRefusedTransaction(page);

  await pressButton(page, t('common.edit'));
  await getAmountInput(page).fill('50k');
  await pressButton(page, t('common.save'));

  await expect(page.getByTestId('total-out')).toContainText('50.000 ₫');
  expect(await listTransactions()).toMatchObject([{ amount: 50_000 }]);
  await pressButton(page, t('money.previousMonth'));
  await expect(page.getByText(t('money.emptyOtherMonthTitle'))).toBeVisible();
});

test('a refused transaction can be discarded', async ({ page }) => {
  await openTransactions(page);
  await addRefusedTransaction(page);

  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('money.deleteTitle'))).toBeVisible();
  await pressButton(page, t('common.delete'));

  await expect(page.getByText(t('money.emptyTitle'))).toBeVisible();
});

test('a month without income leads with the spent amount', async ({ page }) => {
  await openTransactions(page, 1);

  await expect(page.getByTestId('balance')).toHaveText('Đã chi tháng này95.000 ₫');
});

test('scrolling loads the next page', async ({ page }) => {
  await openTransactions(page, 55);

  await expect(async () => {
    await page
      .getByTestId('transaction-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('Thịt gà #0').count()).toBe(1);
  }).toPass();
});

test('the empty state opens chat with an example', async ({ page }) => {
  await openTransactions(page);

  await pressButton(page, t('money.openChat'));

  await expect(page.getByTestId('composer-input')).toHaveValue('cà phê 25k');
});
