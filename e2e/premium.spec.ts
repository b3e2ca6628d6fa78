import type { Page } from '@playwright/test';

import {
  type Account,
  expect,
  openTab,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from './support';
import {
  buyMonthlyPlan,
  createPausedPlayPlan,
  openPaywall,
  runStoreCommand,
  signInWithTransactions,
} from './support/premium';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

function getLimitSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Sổ đã đầy 1.000 giao dịch' });
}

async function getTransactionCount({ api }: Account) {
  return (await requireData(api.GET('/me/usage'))).transactionCount;
}

test('acceptance check 6: the 1001st transaction is refused, and saves after one is deleted', async ({
  page,
}) => {
  const account = await signInWithTransactions(page, 1000);
  await sendMessage(page, 'hôm qua mua thịt gà 95k');
  await page.getByTestId('card-save').click();
  await expect(getLimitSheet(page)).toContainText('1.000 / 1.000');
  expect(await getTransactionCount(account)).toBe(1000);

  await getButton(page, t('subscription.limit.openTransactions')).click();
  await page.getByTestId('transaction-row').first().click();
  await getButton(page, t('common.delete')).click();
  await page
    .getByRole('dialog', { name: t('money.deleteTitle') })
    .getByRole('button', { name: t('common.delete') })
    .click();
  await openTab(page, 'chat');
  await expect.poll(() => getTransactionCount(account)).toBe(999);
  await page.getByTestId('card-save').click();

  await expect(page.getByText(t('records.transaction.saved'))).toBeVisible();
  expect(await getTransactionCount(account)).toBe(1000);
});

test('acceptance check 10: the monthly plan shows Premium and 15 photos', async ({ page }) => {
  const { api } = await signIn(page);
  await openPaywall(page);

  await buyMonthlyPlan(page);

  await expect(page.getByTestId('profile-row')).toContainText('Premium');
  await expect(page.getByTestId('photo-usage')).toContainText('0 / 15');
  expect(await requireData(api.GET('/subscription'))).toMatchObject({ plan: 'monthly' });
});

test('a refused form keeps its input and saves with one tap after an upgrade', async ({ page }) => {
  const account = await signInWithTransactions(page, 1000);
  const amountInput = page.getByRole('textbox', { name: t('money.amount') });
  await openTab(page, 'money');
  await getButton(page, t('money.addTransaction')).click();
  await amountInput.fill('45000');
  await getButton(page, t('common.save')).click();
  await getLimitSheet(page)
    .getByRole('button', { name: t('subscription.viewPremium') })
    .click();

  await buyMonthlyPlan(page);
  await expect(amountInput).toHaveValue('45.000');
  await getButton(page, t('common.save')).click();

  await expect(amountInput).toBeHidden();
  expect(await getTransactionCount(account)).toBe(1001);
});

test('a purchase that missed the server grants Premium after a relaunch', async ({ page }) => {
  await signIn(page);
  await openPaywall(page);
  await page.route('**/subscription/verify', route => route.abort());
  await page.getByTestId('purchase-button').click();
  await expect(getButton(page, t('subscription.paywall.checkAgain'))).toBeVisible();

  await page.unroute('**/subscription/verify');
  await page.reload();
  await openTab(page, 'settings');

  await expect(page.getByTestId('plan-card')).toContainText('Quản lý gói năm');
});

test('a pending purchase grants Premium on approval, and a refund ends it', async ({ page }) => {
  await signIn(page);
  await openPaywall(page);
  await runStoreCommand(page, 'Leave the next purchase pending');
  await page.getByTestId('purchase-button').click();
  await expect(page.getByText(t('subscription.outcomes.pending.title'))).toBeVisible();

  await runStoreCommand(page, 'Approve');
  await getButton(page, t('subscription.activated.continue')).click();
  await expect(page.getByTestId('photo-usage')).toContainText('0 / 15');
  await runStoreCommand(page, 'Refund');

  await expect(page.getByTestId('profile-row')).toContainText('Gói miễn phí');
});

test('the transaction limit applies again once the plan expires', async ({ page }) => {
  await signInWithTransactions(page, 1000);
  await openPaywall(page);
  await buyMonthlyPlan(page);
  await runStoreCommand(page, 'Expire');
  await expect(page.getByTestId('profile-row')).toContainText('Gói miễn phí');

  await openTab(page, 'chat');
  await sendMessage(page, 'phở 45k');
  await page.getByTestId('card-save').click();

  await expect(getLimitSheet(page)).toBeVisible();
});

test('a monthly subscriber changes to the yearly plan', async ({ page }) => {
  await signIn(page);
  await openPaywall(page);
  await buyMonthlyPlan(page);

  await page.getByTestId('plan-card').click();
  await getButton(page, t('subscription.manage.changeFrom.monthly')).click();
  await page.getByTestId('purchase-button').click();

  await expect(page.getByTestId('plan-card')).toContainText('Quản lý gói năm');
});

test('the paywall sends a user with a paused Google Play plan to that store', async ({ page }) => {
  await createPausedPlayPlan(page, await signIn(page));

  await openPaywall(page);

  await expect(getButton(page, 'Quản lý trong Google Play')).toBeVisible();
  await expect(page.getByTestId('purchase-button')).toBeHidden();
});
