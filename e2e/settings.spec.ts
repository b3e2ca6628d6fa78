import { API_URL, expect, openTab, signIn, test } from './support';

test('a change of language applies at once and after a relaunch', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'settings');

  await page.getByRole('button', { name: 'Ngôn ngữ' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('tab-settings')).toHaveText('Settings');
});

test('a user who signed out stays signed out after a relaunch', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'settings');

  await page.getByRole('button', { name: 'Đăng xuất' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Đăng xuất' }).last().click();

  await expect(page.getByLabel('Email của bạn')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Email của bạn')).toBeVisible();
});

test('the display name can be changed', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'settings');

  await page.getByTestId('profile-row').click();
  await page.getByRole('textbox', { name: 'Tên hiển thị' }).fill(' Minh Anh ');
  await page.getByRole('button', { name: 'Lưu' }).click();

  await expect(page.getByTestId('profile-row')).toContainText('Minh Anh');
});

test('the privacy policy opens from Settings', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'settings');
  const popup = page.context().waitForEvent('page');

  await page.getByRole('link', { name: 'Chính sách riêng tư' }).click();

  await expect(await popup).toHaveURL(`${API_URL}/privacy?locale=vi`);
});

test('deleting the account signs out this device and another open device', async ({
  browser,
  page,
}) => {
  const { email } = await signIn(page);
  const otherPage = await browser.newPage();
  await signIn(otherPage, { email });
  await expect(otherPage.getByTestId('composer-input')).toBeVisible();
  await openTab(page, 'settings');

  await page.getByRole('button', { name: 'Xóa tài khoản' }).click();
  await page.getByTestId('confirm-account-deletion').click();

  await expect(page.getByLabel('Email của bạn')).toBeVisible();
  await expect(otherPage.getByLabel('Email của bạn')).toBeVisible();
  await otherPage.close();
});
