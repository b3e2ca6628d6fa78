import { captureScreen, expect, goOffline, sendMessage, signIn, t, test } from '../support';
import { openAssistantScreen, suspendRequests } from '../support/assistants';

test('leisure', async ({ page }) => {
  async function submitSearch(query: string) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await signIn(page, { assistantKeys: ['leisure'] });
  await sendMessage(page, t('leisure.suggestedSentences.book'));
  await expect(page.getByText(t('leisure.notice'))).toBeVisible();
  await captureScreen(page, 'leisure-chat');

  await openAssistantScreen(page, 'leisure');
  await expect(page.getByText(t('leisure.suggestions'))).toBeVisible();
  await captureScreen(page, 'leisure-suggestions');
  const resumeRequests = await suspendRequests(page, '/films');
  await submitSearch('Victor Vũ');
  await captureScreen(page, 'leisure-loading');
  resumeRequests();
  await expect(page.getByRole('button', { name: '/10' })).toHaveCount(2);
  await captureScreen(page, 'leisure');
  await page.getByRole('button', { name: '/10' }).first().click();
  await captureScreen(page, 'leisure-detail');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitSearch('xyz');
  await expect(page.getByText(t('leisure.noResultTitle'))).toBeVisible();
  await captureScreen(page, 'leisure-no-result');
  await goOffline(page);
  await submitSearch('Coco');
  await captureScreen(page, 'leisure-error');
});
