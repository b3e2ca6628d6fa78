import { captureScreen, expect, goOffline, sendMessage, signIn, t, test } from '../support';

test.beforeEach(async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
});

test('one transaction', async ({ page }) => {
  await captureScreen(page, 'chat-empty');

  await sendMessage(page, 'hôm qua mua thịt gà 95k');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'chat-confirm');

  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toBeVisible();
  await goOffline(page);
  await sendMessage(page, 'đổ xăng 70k');
  await captureScreen(page, 'chat-saved-offline');
});

test('several transactions', async ({ page }) => {
  await sendMessage(page, 'sáng phở 45k, đổ xăng 70k, mua khăn tặng mẹ 250k');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'chat-multi-item');
});

test('routing states', async ({ page }) => {
  await sendMessage(page, 'cà phê 30k');
  await page.getByTestId('card-cancel').click();
  await sendMessage(page, 'rút cho mình một lá bài');
  await sendMessage(page, 'ăn sáng 0đ');
  await expect(page.getByRole('button', { name: t('chat.editAgain') })).toBeVisible();
  await captureScreen(page, 'chat-routing-states');
});
