import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addLocalMonths, getLocalMonth, getToday } from '../../apps/mobile/src/format/localDate';
import {
  captureScreen,
  expect,
  goOffline,
  openApp,
  requireData,
  sendMessage,
  t,
  test,
} from '../support';
import { createAccountWithTransactions, openSearch } from '../support/transactions';

const QUESTIONS = {
  categories: 'tháng này tiêu bao nhiêu rồi',
  comparison: 'so sánh chi tiêu tháng này với tháng trước',
  largest: 'top 3 khoản chi',
  budget: 'ngân sách ăn uống còn bao nhiêu',
  debts: 'ai đang nợ mình',
  'maximum-amount': 'năm 2024 thu bao nhiêu',
};

async function openAccount(page: Page) {
  const month = getLocalMonth(getToday());
  const previousMonth = addLocalMonths(month, -1);
  const account = await createAccountWithTransactions([
    ['in', 'salary', 18_000_000, 'Lương'],
    ['out', 'housing', 4_500_000, 'Tiền nhà'],
    ['out', 'bills', 1_120_000, 'Tiền điện'],
    ['out', 'food', 2_105_000, 'Đi chợ Tết'],
    ['out', 'bills', 980_000, 'Tiền điện', `${previousMonth}-08`],
    ['out', 'shopping', 8_490_000, 'Điện thoại cho mẹ', `${previousMonth}-02`],
    ['in', 'investment', 1e12, 'Bán mảnh vườn ở quê của ông bà', '2024-03-05'],
  ]);
  const { api } = account;
  await requireData(
    api.POST('/budgets', {
      body: { id: randomUUID(), category: 'food', monthlyLimit: 3_000_000, month },
    })
  );
  await requireData(
    api.POST('/debts', {
      body: {
        id: randomUUID(),
        counterparty: 'Minh',
        amount: 500_000,
        direction: 'owed',
        dueOn: null,
      },
    })
  );
  await openApp(page, account);
}

test('transaction search', async ({ page }) => {
  await openAccount(page);
  await openSearch(page);
  await expect(page.getByTestId('search-totals')).toContainText('7');
  await captureScreen(page, 'search');
  await page.getByRole('searchbox').fill('dien');
  await expect(page.getByTestId('search-totals')).toContainText(/^3/);
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('du thuyền');
  await expect(page.getByText(t('money.search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'search-empty');
  await goOffline(page);
  await page.getByRole('searchbox').fill('cho');
  await expect(page.getByText(t('money.loadFailed'))).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('money questions', async ({ page }) => {
  await openAccount(page);
  for (const [name, question] of Object.entries(QUESTIONS)) {
    const response = page.waitForResponse(candidate => candidate.request().method() === 'POST');
    await sendMessage(page, question);
    await response;
    await expect(page.getByTestId('money-answer').first()).toBeAttached();
    await captureScreen(page, `question-${name}`);
  }
});
