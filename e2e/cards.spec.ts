import type { Page } from '@playwright/test';

import { expect, goOffline, sendMessage, signIn, t, test } from './support';
import { getButton, openAssistantScreen } from './support/assistants';

async function drawThreeCards(page: Page) {
  const account = await signIn(page, { assistantKeys: ['cards'] });
  await openAssistantScreen(page, 'cards');
  await getButton(page, t('cards.drawThree')).click();
  await expect(page.getByTestId('drawn-card')).toHaveCount(3);
  return account;
}

test("acceptance check 12: reopening Cards shows today's draw with the disclaimer", async ({
  page,
}) => {
  await drawThreeCards(page);
  const cardNames = await page.getByTestId('drawn-card').allTextContents();
  const reading = await page.getByTestId('card-reading').innerText();

  await page.reload();
  await openAssistantScreen(page, 'cards');

  await expect(page.getByTestId('drawn-card')).toHaveText(cardNames);
  await expect(page.getByTestId('card-reading')).toHaveText(reading, { useInnerText: true });
  await expect(page.getByText(t('cards.disclaimer'))).toBeInViewport({ ratio: 1 });
});

test('a redraw replaces the draw only after confirmation', async ({ page }) => {
  const { api } = await drawThreeCards(page);
  const listSpreads = async () =>
    (await api.GET('/card-draws')).data?.results.map(draw => draw.spread);
  await page.getByRole('tab', { name: t('cards.spread.tarot_one') }).click();

  await getButton(page, t('cards.drawOne')).click();
  await getButton(page, t('cards.redraw.keep')).click();
  await expect(page.getByTestId('confirm-redraw')).toBeHidden();
  expect(await listSpreads()).toEqual(['tarot_three']);

  await getButton(page, t('cards.drawOne')).click();
  await page.getByTestId('confirm-redraw').click();
  await expect(page.getByTestId('drawn-card')).toHaveCount(1);
  expect(await listSpreads()).toEqual(['tarot_one']);
});

test('an offline redraw shows an error and keeps the draw', async ({ page }) => {
  await drawThreeCards(page);
  const cardNames = await page.getByTestId('drawn-card').allTextContents();
  await goOffline(page);

  await getButton(page, t('cards.redraw.action')).click();
  await page.getByTestId('confirm-redraw').click();

  await expect(page.getByText(t('common.networkError'))).toBeVisible();
  await expect(page.getByTestId('drawn-card')).toHaveText(cardNames);
});

test('a draw from chat is the draw on the Cards screen', async ({ page }) => {
  await signIn(page, { assistantKeys: ['cards'] });
  await sendMessage(page, 'trải bài Lenormand');
  await expect(page.getByTestId('drawn-card')).toHaveCount(3);
  const cardNames = await page.getByTestId('drawn-card').allTextContents();

  await getButton(page, t('cards.open')).click();

  await expect(page.getByTestId('cards-screen').getByTestId('drawn-card')).toHaveText(cardNames);
});

test('the draw button is in the viewport of a 360 x 640 phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, { assistantKeys: ['cards'] });

  await openAssistantScreen(page, 'cards');

  await expect(getButton(page, t('cards.drawThree'))).toBeInViewport({ ratio: 1 });
});

test('pressing a face-down card draws the spread', async ({ page }) => {
  await signIn(page, { assistantKeys: ['cards'] });
  await openAssistantScreen(page, 'cards');

  await getButton(page, t('cards.faceDown', { position: t('cards.position.past') })).click();

  await expect(page.getByTestId('drawn-card')).toHaveCount(3);
});
