import {
  captureScreen,
  expect,
  goOffline,
  openTab,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';
import { pressButton } from '../support/buttons';
import { buyMonthlyPlan, openPaywall, signInWithTransactions } from '../support/premium';

test('settings', async ({ page }) => {
  await signInWithTransactions(page, 642);
  await openTab(page, 'settings');
  await page.getByTestId('profile-row').click();
  await page.getByRole('textbox', { name: t('settings.displayName') }).fill('Minh Anh');
  await captureScreen(page, 'settings-display-name');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'settings');
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');

  for (const key of ['language', 'theme'] as const) {
    await page.getByRole('button', { name: t(`settings.${key}`) }).click();
    await captureScreen(page, `settings-${key}`);
    await pressButton(page, t('common.close'));
  }
  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: t('settings.staySignedIn') }).click();
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await captureScreen(page, 'delete-account');
});

test('settings warnings', async ({ page }) => {
  await signIn(page);
  await openPaywall(page);
  await buyMonthlyPlan(page);
  await openTab(page, 'settings');
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await expect(page.getByText(t('settings.deleteSubscriptionWarning'))).toBeVisible();
  await captureScreen(page, 'delete-account-premium');
  await page.getByRole('button', { name: t('settings.keepAccount') }).click();

  await goOffline(page);
  await openTab(page, 'chat');
  await sendMessage(page, 'phở 45k');
  await openTab(page, 'settings');
  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await captureScreen(page, 'settings-sign-out-unsent');
});
