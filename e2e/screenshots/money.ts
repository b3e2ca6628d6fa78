import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { addLocalDays, getLocalMonth, getToday } from '../../apps/mobile/src/format/localDate';
import { getLocale } from '../../apps/mobile/src/i18n';
import {
  captureScreen,
  createAccount,
  expect,
  openApp,
  openTab,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';

/** `scaleAmount` maps every sample amount, so that one test can show the maximum. */
async function openSampleAccount(page: Page, scaleAmount: (amount: number) => number) {
  const account = await createAccount();
  const { api } = account;
  const today = getToday();
  // The server writes the budget notes before the app launches.
  await requireData(api.PATCH('/me', { body: { locale: getLocale() } }));
  for (const [category, limit, spent] of [
    ['shopping', 2_000_000, 2_150_000],
    ['food', 4_000_000, 3_200_000],
    ['transport', 1_500_000, 860_000],
  ] as const) {
    await requireData(
      api.POST('/budgets', {
        body: {
          id: randomUUID(),
          category,
          month: getLocalMonth(today),
          monthlyLimit: scaleAmount(limit),
        },
      })
    );
    await requireData(
      api.POST('/transactions', {
        body: {
          id: randomUUID(),
          category,
          amount: scaleAmount(spent),
          direction: 'out',
          note: '',
          occurredOn: today,
        },
      })
    );
  }
  for (const [counterparty, amount, direction, dueOn, repaidAmount] of [
    ['Anh Tuấn', 350_000, 'owed', null, 0],
    ['Anh Tuấn', 2_000_000, 'owed', addLocalDays(today, 6), 500_000],
    ['Chị Lan', 500_000, 'owe', addLocalDays(today, 1), 0],
    ['Quốc Bảo', 200_000, 'owed', null, scaleAmount(200_000)],
  ] as const) {
    const debt = await requireData(
      api.POST('/debts', {
        body: { id: randomUUID(), counterparty, amount: scaleAmount(amount), direction, dueOn },
      })
    );
    if (repaidAmount === 0) continue;
    await requireData(
      api.POST('/debt-repayments', {
        body: { id: randomUUID(), debtId: debt.id, amount: repaidAmount, paidOn: today },
      })
    );
  }
  const members = ['Mình', 'Ngọc Hà', 'Anh Tuấn', 'Quốc Bảo'].map((name, index) => ({
    name,
    share: 0,
    paid: index < 2,
  }));
  for (const [title, total] of [
    ['Đi Đà Lạt', 6_250_000],
    ['Lẩu tất niên', 1_480_000],
  ] as const) {
    await requireData(
      api.POST('/splits', {
        body: {
          id: randomUUID(),
          title,
          total: scaleAmount(total),
          mode: 'equal',
          payerIndex: 0,
          members,
        },
      })
    );
  }
  await openApp(page, account);
}

async function closeSheet(page: Page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.cancel') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const [suffix, scaleAmount] of [
  ['', (amount: number) => amount],
  ['-maximum-amount', () => 1e12],
] as const) {
  test(`money segments${suffix}`, async ({ page }) => {
    await openSampleAccount(page, scaleAmount);
    await expect(page.getByTestId('budget-note').first()).toBeVisible();
    await captureScreen(page, `budget-note${suffix}`);
    await openTab(page, 'money');

    await page.getByRole('tab', { name: t('budgets.title') }).click();
    await expect(page.getByTestId('budget-summary')).toBeVisible();
    await captureScreen(page, `budgets${suffix}`);
    await page.getByTestId('budget-row').first().click();
    await captureScreen(page, `budget-edit${suffix}`);
    await closeSheet(page);

    await page.getByRole('tab', { name: t('debts.title') }).click();
    await expect(page.getByTestId('debt-total-owed')).toBeVisible();
    await captureScreen(page, `debts${suffix}`);
    await page.getByTestId('debt-row').first().click();
    await captureScreen(page, `debt-edit${suffix}`);
    await page.getByRole('button', { name: t('debts.addRepayment') }).click();
    await captureScreen(page, `repayment-add${suffix}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('textbox', { name: t('debts.repaymentAmount') })).toBeHidden();
    await closeSheet(page);

    await page.getByRole('tab', { name: t('splits.title') }).click();
    await expect(page.getByTestId('split-card')).toBeVisible();
    await captureScreen(page, `splits${suffix}`);
    await page.getByRole('button', { name: t('splits.edit') }).click();
    await page.getByRole('tab', { name: t('splits.modes.custom') }).click();
    await page
      .getByRole('textbox', { name: t('splits.shareOf', { name: 'Ngọc Hà' }) })
      .fill('290.000');
    await captureScreen(page, `split-edit${suffix}`);
  });
}

test('money cards', async ({ page }) => {
  await signIn(page);
  for (const [name, text] of [
    ['budget', 'ngân sách ăn uống 3 triệu'],
    ['debt', 'cho Minh mượn 2 triệu'],
    ['repayment', 'Minh trả mình 500k'],
    ['split', 'lẩu 1 triệu chia 3 người'],
  ] as const) {
    await sendMessage(page, text);
    await expect(page.getByTestId('confirm-card')).toBeVisible();
    await captureScreen(page, `${name}-card`);
    await page.getByTestId('card-save').click();
    await expect(page.getByTestId('confirm-card')).toBeHidden();
  }
  await openTab(page, 'money');
  for (const segment of ['budgets', 'debts', 'splits'] as const) {
    await page.getByRole('tab', { name: t(`${segment}.title`) }).click();
    await page.getByRole('button', { name: t(`${segment}.add`) }).click();
    await captureScreen(page, `${segment}-add`);
    await closeSheet(page);
  }
});

for (const segment of ['budgets', 'debts', 'splits'] as const) {
  test(`${segment} loading, failed and empty`, async ({ page }) => {
    const isListUrl = (url: URL) => url.pathname.endsWith(`/${segment}`);
    const pendingRoute = new Promise<Route>(resolve => void page.route(isListUrl, resolve));
    await signIn(page);
    await openTab(page, 'money');
    await page.getByRole('tab', { name: t(`${segment}.title`) }).click();
    await captureScreen(page, `${segment}-loading`);

    await page.route(isListUrl, route => route.abort());
    await (await pendingRoute).abort();
    await expect(page.getByText(t('money.loadFailed'))).toBeVisible();
    await captureScreen(page, `${segment}-error`);

    await page.unroute(isListUrl);
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t(`${segment}.emptyTitle`))).toBeVisible();
    await captureScreen(page, `${segment}-empty`);
  });
}
