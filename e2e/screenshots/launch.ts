import { API_URL, captureScreen, expect, signIn, t, test } from '../support';

const USER_URL = `${API_URL}/me`;

test('user loading and failed', async ({ page }) => {
  await page.route(USER_URL, () => undefined);
  await signIn(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'launch-loading');

  await page.route(USER_URL, route => route.abort());
  await page.reload();
  await expect(page.getByRole('button')).toBeVisible();
  await captureScreen(page, 'launch-error');
});

test('render error', async ({ page }) => {
  await signIn(page);
  await expect(page.getByText(t('chat.welcomeTitle'))).toBeVisible();
  await page.route(USER_URL, async route => {
    const response = await route.fetch();
    const user = (await response.json()) as object;
    await route.fulfill({ response, json: { ...user, assistantKeys: null } });
  });
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'crash');
});
