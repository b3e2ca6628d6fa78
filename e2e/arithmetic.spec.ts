import { expect, goOffline, goOnline, requireData, sendMessage, signIn, t, test } from './support';

test('acceptance check 7: "12*35+7" is answered offline, and joins the history later', async ({
  page,
}) => {
  const { api } = await signIn(page);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await goOffline(page);

  await sendMessage(page, '12*35+7');

  await expect(page.getByTestId('calculation-result')).toHaveText('427');
  await goOnline(page);
  await expect.poll(async () => (await requireData(api.GET('/messages'))).results).toHaveLength(2);
  await page.reload();
  await expect(page.getByTestId('assistant-message')).toHaveText(/12 × 35 \+ 7 =\s427/);
});

test('number words go to the server, and the device shows the result', async ({ page }) => {
  await signIn(page);

  await sendMessage(page, 'một trăm hai mươi chia bốn');

  await expect(page.getByTestId('calculation-result')).toHaveText('30');
});

test('division by zero gets a message', async ({ page }) => {
  await signIn(page);

  await sendMessage(page, '5 chia 0');

  await expect(page.getByTestId('assistant-message')).toContainText(t('arithmetic.divisionByZero'));
});
