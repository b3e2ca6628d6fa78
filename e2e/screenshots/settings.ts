import { captureScreen, openTab, signIn, t, test } from '../support';

test('settings', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await openTab(page, 'settings');
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: t('settings.theme') }).click();
  await captureScreen(page, 'settings-theme');
  await page.getByRole('radio', { name: t('settings.themes.system') }).click();
  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: t('settings.staySignedIn') }).click();
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await captureScreen(page, 'delete-account');
});
