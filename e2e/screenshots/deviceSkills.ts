import { captureScreen, expect, goOffline, sendMessage, signIn, test } from '../support';

test('answers on the device', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await goOffline(page);
  for (const text of ['nhật ký: trời đẹp', '5 chia 0', '1tr250 : 3', '12*35+7']) {
    await sendMessage(page, text);
  }
  await captureScreen(page, 'chat-device-skills');
});
