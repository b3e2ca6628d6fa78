import {
  API_URL,
  captureScreen,
  expect,
  goOffline,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';

const MESSAGES_URL = `${API_URL}/messages`;
const ACCOUNT_OPTIONS: Parameters<typeof signIn>[1] = {
  assistantKeys: ['money', 'nutrition', 'info'],
};

test.describe('from an empty chat', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, ACCOUNT_OPTIONS);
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

    await page.getByTestId('card-cancel').click();
    await sendMessage(page, 'hôm nay thế nào');
    await expect(page.getByTestId('skill-choice')).toBeVisible();
    await captureScreen(page, 'chat-skill-choice');
  });

  test('routing states', async ({ page }) => {
    await sendMessage(page, '12*35+7');
    await sendMessage(page, 'rút cho mình một lá bài');
    await sendMessage(page, 'ăn sáng 0đ');
    await expect(
      page.getByRole('button', { name: t('chat.editAgain'), exact: true })
    ).toBeVisible();
    await page.route(MESSAGES_URL, () => undefined);
    await sendMessage(page, 'cà phê 30k');
    await captureScreen(page, 'chat-routing-states');

    const name = t('chat.activateAssistant', { name: t('assistants.cards.name') });
    await page.getByRole('button', { name }).click();
    await captureScreen(page, 'chat-replace-assistant');
  });

  test('a draft over the length limit', async ({ page }) => {
    await page.getByTestId('composer-input').fill('Hôm nay đi chợ hoa với mẹ. '.repeat(80));
    await captureScreen(page, 'chat-draft-too-long');
  });
});

test('history loading and failed', async ({ page }) => {
  await page.route(MESSAGES_URL, () => undefined);
  await signIn(page, ACCOUNT_OPTIONS);
  await expect(page.getByTestId('chat-screen')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await page.route(MESSAGES_URL, route => route.abort());
  await page.reload();
  await expect(page.getByText(t('chat.loadFailed'))).toBeVisible();
  await captureScreen(page, 'chat-error');
});
