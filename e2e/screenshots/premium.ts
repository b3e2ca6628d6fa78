import { captureScreen, expect, sendMessage, signIn, t, test } from '../support';
import {
  buyMonthlyPlan,
  createPausedPlayPlan,
  openPaywall,
  runStoreCommand,
  signInWithTransactions,
} from '../support/premium';

test('transaction limit', async ({ page }) => {
  await signInWithTransactions(page, 1000);
  await sendMessage(page, 'hôm qua mua thịt gà 95k');
  await page.getByTestId('card-save').click();
  await expect(page.getByText(t('subscription.usage.savedTransactions'))).toBeVisible();
  await captureScreen(page, 'transaction-limit');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'transaction-limit-card');
});

test('paywall', async ({ page }) => {
  const purchaseButton = page.getByTestId('purchase-button');
  await signInWithTransactions(page, 642);
  await openPaywall(page);
  await expect(purchaseButton).toBeVisible();
  await captureScreen(page, 'paywall');
  await page
    .getByRole('button', { name: t('subscription.restore') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-scrolled');

  await runStoreCommand(page, 'Fail the next purchase');
  await purchaseButton.click();
  await expect(page.getByText(t('subscription.outcomes.storeUnreachable.title'))).toBeVisible();
  await captureScreen(page, 'paywall-store-error');

  await page.route('**/subscription/verify', route => route.abort(), { times: 1 });
  await purchaseButton.click();
  const checkButton = page.getByRole('button', { name: t('subscription.paywall.checkAgain') });
  await expect(checkButton).toBeVisible();
  await captureScreen(page, 'paywall-unverified');

  await checkButton.click();
  await expect(page.getByText(t('subscription.activated.title'))).toBeVisible();
  await captureScreen(page, 'premium-activated');
});

test('paywall offers loading', async ({ page }) => {
  await signIn(page);
  await runStoreCommand(page, 'Leave offer requests pending');
  await openPaywall(page);
  await page.getByTestId('paywall').getByLabel(t('common.loading')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-loading');
});

test('paywall offers failed', async ({ page }) => {
  await signIn(page);
  await runStoreCommand(page, 'Fail offer requests');
  await openPaywall(page);
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-offers-error');
});

test('plan management', async ({ page }) => {
  await signInWithTransactions(page, 642);
  await openPaywall(page);
  await buyMonthlyPlan(page);
  await captureScreen(page, 'settings-premium');
  await page.getByTestId('plan-card').click();
  await captureScreen(page, 'settings-manage-plan');
  await page.getByRole('button', { name: t('subscription.manage.changeFrom.monthly') }).click();
  await captureScreen(page, 'paywall-change-plan');

  await page
    .getByTestId('paywall')
    .getByRole('button', { name: t('common.close') })
    .click();
  await runStoreCommand(page, 'Put on hold');
  await expect(page.getByText(t('subscription.problems.suspended.title'))).toBeVisible();
  await captureScreen(page, 'settings-payment-problem');
});

test('plan paused in the other store', async ({ page }) => {
  await createPausedPlayPlan(page, await signIn(page));
  await openPaywall(page);
  await page.getByRole('button', { name: /Google Play$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-suspended');
});

test('second plan in the other store', async ({ page }) => {
  const account = await signIn(page);
  await openPaywall(page);
  await buyMonthlyPlan(page);
  await createPausedPlayPlan(page, account);
  await page.getByText(t('subscription.problems.secondPlan.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-second-plan');
});
