import type { Page } from '@playwright/test';

import { API_URL, captureScreen, expect, openTab, sendMessage, signIn, t, test } from '../support';

async function openInfoScreen(page: Page) {
  await signIn(page, { assistantKeys: ['info'] });
  await openTab(page, 'assistants');
  await page.getByTestId('assistant-tile-info').click();
}

test('info screen', async ({ page }) => {
  await openInfoScreen(page);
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
  await page.getByRole('button', { name: 'Hà Nội' }).waitFor();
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

  await sendMessage(page, 'mai Đà Lạt có mưa không');
  await page.getByTestId('forecast-day').waitFor();
  await sendMessage(page, 'điểm tin');
  await expect(page.getByTestId('digest-item')).toHaveCount(3);
  await captureScreen(page, 'info-chat-digest');
});
