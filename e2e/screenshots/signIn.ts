import { captureScreen, expect, goOffline, signIn, t, test } from '../support';
import { enterCode, submitEmail } from '../support/signInForm';

test('sign-in', async ({ email, locale, page }) => {
  await page.goto('/');
  if (locale?.startsWith('en')) await page.getByRole('button', { name: 'English' }).click();
  await page.getByLabel(t('auth.emailLabel')).fill('minhanh@example.com');
  await captureScreen(page, 'sign-in-email');
  await submitEmail(page, 'minhanh@example');
  await captureScreen(page, 'sign-in-email-invalid');
  await submitEmail(page, email);
  await enterCode(page, '4829');
  await captureScreen(page, 'sign-in-code');
  await enterCode(page, '482915');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-invalid');
});

test('sign-in offline', async ({ email, locale, page }) => {
  await page.goto('/');
  if (locale?.startsWith('en')) await page.getByRole('button', { name: 'English' }).click();
  await expect(page.getByLabel(t('auth.emailLabel'))).toBeVisible();
  await goOffline(page);
  await submitEmail(page, email);
  await expect(page.getByText(t('auth.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('assistant picker', async ({ page }) => {
  await signIn(page, { assistantKeys: [] });
  await page.getByTestId('assistant-option-money').click();
  await captureScreen(page, 'assistant-picker-minimum');
  await page.getByTestId('assistant-option-nutrition').click();
  await page.getByTestId('assistant-option-info').click();
  await captureScreen(page, 'assistant-picker');
  await page.getByTestId('assistant-option-cards').click();
  await captureScreen(page, 'assistant-picker-refused');
});
