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

test('leisure', async ({ page }) => {
  async function submitSearch(query: string) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await signIn(page, { assistantKeys: ['leisure'] });
  await sendMessage(page, t('leisure.suggestedSentences.book'));
  await expect(page.getByText(t('leisure.notice'))).toBeVisible();
  await captureScreen(page, 'chat-books');

  await openTab(page, 'assistants');
  await page.getByTestId('assistant-tile-leisure').click();
  await expect(page.getByText(t('leisure.suggestions'))).toBeVisible();
  await captureScreen(page, 'leisure-suggestions');
  await submitSearch('Victor Vũ');
  await expect(page.getByRole('button', { name: '/10' })).toHaveCount(2);
  await captureScreen(page, 'leisure');
  await page.getByRole('button', { name: '/10' }).first().click();
  await captureScreen(page, 'leisure-detail');
  await page.keyboard.press('Escape');
  await submitSearch('xyz');
  await expect(page.getByText(t('leisure.noResultTitle'))).toBeVisible();
  await captureScreen(page, 'leisure-no-result');
  await goOffline(page);
  await submitSearch('Coco');
  await captureScreen(page, 'leisure-error');
});
