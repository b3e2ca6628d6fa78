import { expect, goOffline, openTab, requireData, signIn, t, test, TEST_CODE } from './support';
import { enterCode, submitEmail } from './support/signInForm';

test('acceptance check 1: a new user sees the picker, then a chat with no messages', async ({
  email,
  page,
}) => {
  await page.goto('/');
  await submitEmail(page, email);
  await enterCode(page, TEST_CODE);

  await expect(page.getByRole('heading', { name: 'Ai sẽ đi cùng bạn?' })).toBeVisible();
  await page.getByRole('button', { name: 'Lưu và vào xóm' }).click();
  await expect(page.getByText('Chào bạn mới tới!')).toBeVisible();
});

test('acceptance check 2: a fourth assistant is refused with a message', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await openTab(page, 'settings');
  await page
    .getByRole('button', { name: t('settings.assistants') })
    .last()
    .click();

  await page.getByTestId('assistant-option-cards').click();

  await expect(page.getByText('Tắt bớt một trợ lý trước nhé')).toBeVisible();
  await expect(page.getByTestId('assistant-option-cards')).not.toBeChecked();
});

test('the last assistant cannot be switched off', async ({ page }) => {
  await signIn(page, { assistantKeys: [] });

  await page.getByTestId('assistant-option-money').click();

  await expect(page.getByText('Giữ lại một trợ lý nhé')).toBeVisible();
  await expect(page.getByTestId('assistant-option-money')).toBeChecked();
});

test('saving the picker from Settings stores the choice and opens the chat', async ({ page }) => {
  const { api } = await signIn(page);
  await openTab(page, 'settings');
  await page
    .getByRole('button', { name: t('settings.assistants') })
    .last()
    .click();

  await page.getByTestId('assistant-option-cards').click();
  await page.getByRole('button', { name: 'Lưu và vào xóm' }).click();

  await expect(page.getByTestId('tab-chat')).toHaveAttribute('aria-selected', 'true');
  expect((await requireData(api.GET('/me'))).assistantKeys).toEqual(['money', 'cards']);
});

test('an address without a domain suffix is refused beside the field', async ({ page }) => {
  await page.goto('/');

  await submitEmail(page, 'lan@example');

  await expect(page.getByRole('alert')).toHaveText('Email chưa đúng định dạng, bạn xem lại nhé.');
});

test('the right code signs in after a wrong one', async ({ email, page }) => {
  await page.goto('/');
  await submitEmail(page, email);
  await enterCode(page, '123456');
  await expect(page.getByRole('alert')).toContainText('Mã chưa đúng');

  await page.keyboard.type(TEST_CODE);

  await expect(page.getByRole('heading', { name: 'Ai sẽ đi cùng bạn?' })).toBeVisible();
});

test('signing in offline shows the offline banner', async ({ email, page }) => {
  await page.goto('/');
  await expect(page.getByLabel(t('auth.emailLabel'))).toBeVisible();
  await goOffline(page);

  await submitEmail(page, email);

  await expect(page.getByText('Bạn đang ngoại tuyến')).toBeVisible();
});
