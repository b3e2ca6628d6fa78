import type { Page } from '@playwright/test';

import { API_URL, captureScreen, expect, sendMessage, signIn, t, test } from '../support';
import { getButton, openAssistantScreen, suspendRequests } from '../support/assistants';

async function openInfoScreen(page: Page) {
  await signIn(page, { assistantKeys: ['info'] });
  await openAssistantScreen(page, 'info');
}

test('info screen', async ({ page }) => {
  const resumeRequests = await suspendRequests(page, '/market');
  await openInfoScreen(page);
  await captureScreen(page, 'info-loading');

  resumeRequests();
  await expect(page.getByTestId('gold-card')).toContainText(t('info.market.buy'));
  await expect(page.getByTestId('digest-item')).toHaveCount(8);
  await captureScreen(page, 'info');

  await page.getByRole('button', { name: t('info.weather.nextDays') }).click();
  await captureScreen(page, 'info-forecast');

  await page.route(`${API_URL}/market?kind=fx`, route => route.abort());
  await page.getByRole('button', { name: t('info.refresh') }).click();
  await page.getByText(t('info.mayBeOutdated', { time: '' })).waitFor();
  await page.getByTestId('gold-card').evaluate(card => card.scrollIntoView());
  await captureScreen(page, 'info-outdated');

  const topicsButton = page.getByRole('button', { name: t('info.digest.chooseTopics') });
  await topicsButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'info-digest');
  await topicsButton.click();
  await captureScreen(page, 'info-topics');
});

test('info city picker after a failed forecast', async ({ page }) => {
  await page.route(`${API_URL}/weather?*`, route => route.abort());
  await openInfoScreen(page);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'info-card-error');

  await page.getByText('TP. Hồ Chí Minh').click();
  await page.getByText('Hà Nội', { exact: true }).waitFor();
  await captureScreen(page, 'info-cities');
});

test('info error', async ({ page }) => {
  await page.route(/\/(market|weather|digest)\?/, route => route.abort());
  await openInfoScreen(page);
  await page.getByText(t('info.loadFailed')).waitFor();
  await captureScreen(page, 'info-error');
});

test('info in the chat', async ({ page }) => {
  await signIn(page, { assistantKeys: ['info'] });
  await sendMessage(page, '100 đô là bao nhiêu tiền Việt');
  await page.getByText('USD', { exact: true }).waitFor();
  await captureScreen(page, 'info-chat-rates');

  await sendMessage(page, 'thời tiết hôm nay');
  await page.getByTestId('forecast-day').first().waitFor();
  await captureScreen(page, 'info-chat-weather');

  await sendMessage(page, 'điểm tin');
  await expect(page.getByTestId('digest-item')).toHaveCount(3);
  await captureScreen(page, 'info-chat-digest');

  await getButton(page, t('info.digest.openAll')).click();
  await captureScreen(page, 'info-chat-digest-sheet');
});
