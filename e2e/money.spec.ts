import type { Page } from '@playwright/test';

import { expect, goOffline, openTab, requireData, sendMessage, signIn, t, test } from './support';

async function saveSentence(page: Page, text: string) {
  await sendMessage(page, text);
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('confirm-card')).toBeHidden();
}

async function openSegment(page: Page, segment: 'budgets' | 'debts' | 'splits') {
  await openTab(page, 'money');
  await page.getByRole('tab', { name: t(`${segment}.title`) }).click();
}

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function submitForm(page: Page) {
  await page
    .getByRole('button', { name: t('common.save'), exact: true })
    .last()
    .click();
}

/** The server stores the next write to `path`, and the app gets no response. */
async function submitWithLostResponse(page: Page, path: string) {
  await page.route(
    `**${path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await submitForm(page);
  await expect(page.getByText(t('common.connectionRequired'))).toBeVisible();
}

test('a budget from a sentence shows a threshold note and a progress bar', async ({ page }) => {
  await signIn(page);
  await saveSentence(page, 'ngân sách ăn uống 50k');
  await saveSentence(page, 'phở 45k');
  await expect(page.getByTestId('budget-note')).toContainText('90%');

  await openSegment(page, 'budgets');
  await page.getByTestId('budget-row').click();
  await getTextbox(page, t('budgets.monthlyLimit')).fill('1,25tr');
  await submitForm(page);

  await expect(page.getByTestId('budget-row')).toContainText('45.000 ₫ / 1.250.000 ₫');
});

test('repayments from the chat and the form settle a debt', async ({ page }) => {
  await signIn(page);
  await saveSentence(page, 'cho Minh mượn 2 triệu');
  await saveSentence(page, 'Minh trả mình 500k');
  await openSegment(page, 'debts');
  await expect(page.getByTestId('debt-total-owed')).toContainText('1.500.000 ₫');

  await page.getByTestId('debt-row').click();
  await page.getByRole('button', { name: t('debts.addRepayment') }).click();
  await expect(getTextbox(page, t('debts.repaymentAmount'))).toHaveValue('1.500.000');
  await submitForm(page);

  await expect(page.getByTestId('repayment-row')).toHaveCount(2);
  await expect(page.getByRole('switch', { name: t('debts.settled') })).toBeChecked();
});

test('a debt added on its tab stays unsettled when the toggle fails offline', async ({ page }) => {
  await signIn(page);
  await openSegment(page, 'debts');
  await page.getByRole('button', { name: t('debts.add') }).click();
  await getTextbox(page, t('money.amount')).fill('1,250,000');
  await getTextbox(page, t('debts.counterparty')).fill('Lan');
  await submitForm(page);
  await expect(page.getByTestId('debt-row')).toContainText('1.250.000 ₫');

  await goOffline(page);
  const checkbox = page.getByRole('checkbox', { name: t('debts.settledWith', { name: 'Lan' }) });
  await checkbox.click();

  await expect(page.getByText(t('money.failed'))).toBeVisible();
  await expect(checkbox).not.toBeChecked();
});

test('custom shares are saved only when they add up', async ({ page }) => {
  const { api } = await signIn(page);
  await openSegment(page, 'splits');
  await page.getByRole('button', { name: t('splits.add') }).click();
  await getTextbox(page, t('splits.total')).fill('2.000.000');
  await getTextbox(page, t('splits.name')).fill('Lẩu');
  await getTextbox(page, t('splits.memberName', { number: 2 })).fill('Hà');
  await page.getByRole('tab', { name: t('splits.modes.custom') }).click();
  await getTextbox(page, t('splits.shareOf', { name: 'Hà' })).fill('1,25tr');
  const ownShare = getTextbox(page, t('splits.shareOf', { name: 'Mình' }));

  await ownShare.fill('749k');
  await submitForm(page);
  await expect(page.getByRole('alert')).toContainText('còn thiếu 1.000 ₫');
  await ownShare.fill('750k');
  await submitForm(page);
  await page.getByRole('checkbox', { name: t('splits.memberPaid', { name: 'Hà' }) }).click();

  await expect(page.getByTestId('split-card')).toContainText(t('splits.finished'));
  expect((await requireData(api.GET('/splits'))).results[0]?.members).toEqual([
    { name: 'Mình', share: 750_000, paid: true },
    { name: 'Hà', share: 1_250_000, paid: true },
  ]);
});

test('a split card saves the members edited in its form', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'lẩu 100k chia 4 người');
  await page.getByTestId('card-amount').click();
  await page.getByRole('radio', { name: 'Người 4' }).click();
  await page.getByRole('button', { name: t('splits.removeMember', { name: 'Người 2' }) }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByTestId('card-save').click();

  await page.getByRole('button', { name: t('records.transaction.openTransactions') }).click();

  await expect(page.getByTestId('split-member')).toContainText([
    /Mình.*Chưa trả.*33\.334/,
    /Người 3.*Chưa trả.*33\.333/,
    /Người 4.*Đã ứng tiền.*33\.333/,
  ]);
});

test('a debt edited after a lost response is stored once, as edited', async ({ page }) => {
  const { api } = await signIn(page);
  await openSegment(page, 'debts');
  await page.getByRole('button', { name: t('debts.add') }).click();
  await getTextbox(page, t('money.amount')).fill('100k');
  await getTextbox(page, t('debts.counterparty')).fill('Lan');
  await submitWithLostResponse(page, '/debts');

  await getTextbox(page, t('money.amount')).fill('200k');
  await submitForm(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await requireData(api.GET('/debts'))).results).toMatchObject([{ amount: 200_000 }]);
});

test('a repayment edited after a lost response is stored once, as edited', async ({ page }) => {
  await signIn(page);
  await saveSentence(page, 'cho Minh mượn 2 triệu');
  await openSegment(page, 'debts');
  await page.getByTestId('debt-row').click();
  await page.getByRole('button', { name: t('debts.addRepayment') }).click();
  await submitWithLostResponse(page, '/debt-repayments');

  await getTextbox(page, t('debts.repaymentAmount')).fill('500k');
  await submitForm(page);

  await expect(page.getByTestId('repayment-row')).toHaveText([/500\.000/]);
  await expect(page.getByRole('switch', { name: t('debts.settled') })).not.toBeChecked();
});

test('a split edited after a lost response is stored once, as edited', async ({ page }) => {
  const { api } = await signIn(page);
  await openSegment(page, 'splits');
  await page.getByRole('button', { name: t('splits.add') }).click();
  await getTextbox(page, t('splits.total')).fill('100k');
  await getTextbox(page, t('splits.name')).fill('Lẩu');
  await getTextbox(page, t('splits.memberName', { number: 2 })).fill('Hà');
  await submitWithLostResponse(page, '/splits');

  await getTextbox(page, t('splits.total')).fill('200k');
  await submitForm(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await requireData(api.GET('/splits'))).results).toMatchObject([{ total: 200_000 }]);
});

async function submitFoodBudgetWithLostResponse(page: Page) {
  await openSegment(page, 'budgets');
  const emptyState = page.getByText(t('budgets.emptyTitle'));
  await expect(emptyState.or(page.getByTestId('budget-row'))).toBeVisible();
  await page.getByRole('button', { name: t('budgets.add') }).click();
  await getTextbox(page, t('budgets.monthlyLimit')).fill('100k');
  await page.getByRole('radio', { name: t('category.food') }).click();
  await submitWithLostResponse(page, '/budgets');
}

async function submitTransportBudget(page: Page) {
  await page.getByRole('radio', { name: t('category.transport') }).click();
  await submitForm(page);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test("changing a new budget's category after a lost response stores one budget", async ({
  page,
}) => {
  const { api } = await signIn(page);
  await submitFoodBudgetWithLostResponse(page);

  await submitTransportBudget(page);

  expect(await requireData(api.GET('/budgets'))).toMatchObject([{ category: 'transport' }]);
});

test('changing the category after a lost response ends no existing budget', async ({ page }) => {
  const { api } = await signIn(page);
  await saveSentence(page, 'ngân sách ăn uống 50k');
  await submitFoodBudgetWithLostResponse(page);

  await submitTransportBudget(page);

  expect(await requireData(api.GET('/budgets'))).toHaveLength(2);
});
