import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, openApp, requireData, signIn, t, test } from './support';
import { getButton } from './support/assistants';
import { addStems, getFlowerButton, openFlowerShop, sellStems } from './support/flowerShop';

async function startFirstNight(page: Page) {
  const account = await signIn(page, { assistantKeys: ['leisure'] });
  await openFlowerShop(page);
  await getButton(page, t('flowerShop.tutorial.skip')).click();
  await getButton(page, t('flowerShop.forecast.start')).click();
  return account;
}

function getBouquet(page: Page, size: number) {
  return page.getByRole('img', { name: t('flowerShop.order.bouquet', { size, maximum: 6 }) });
}

function getCoinCount(page: Page, coins: number) {
  return page.getByRole('img', { name: t('flowerShop.coins', { coins }) });
}

test('a game night survives a reload', async ({ page }) => {
  await startFirstNight(page);
  await sellStems(page, ['rose', 'rose', 'daisy']);
  await addStems(page, ['rose', 'daisy']);
  await expect(getBouquet(page, 2)).toBeVisible();

  await page.reload();
  await getButton(page, t('flowerShop.open')).click();

  await expect(getCoinCount(page, 193)).toBeVisible();
  await expect(getBouquet(page, 2)).toBeVisible();
  await sellStems(page, ['tulip']);
  await sellStems(page, ['rose', 'daisy', 'tulip']);
  await sellStems(page, ['rose', 'rose', 'daisy', 'daisy', 'daisy']);
  await getButton(page, t('flowerShop.levelUp.close')).click();
  await expect(
    page.getByText(t('flowerShop.result.stars', { earned: 12, total: 12 }))
  ).toBeVisible();
});

test('offline moves reach another device', async ({ browser, page }) => {
  const account = await startFirstNight(page);
  await goOffline(page);
  await sellStems(page, ['rose', 'rose', 'daisy']);

  await goOnline(page);

  const getCoins = async () => (await requireData(account.api.GET('/game-save'))).gameSave?.coins;
  await expect.poll(getCoins, { timeout: 15_000 }).toBe(193);
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await openApp(otherPage, account);
  await getButton(otherPage, t('flowerShop.open')).click();
  await expect(getCoinCount(otherPage, 193)).toBeVisible();
  await otherContext.close();
});

test('dragging a flower to the bouquet adds one stem', async ({ page }) => {
  await startFirstNight(page);

  await getFlowerButton(page, 'rose').dragTo(getBouquet(page, 0), { steps: 10 });

  await expect(getBouquet(page, 1)).toBeVisible();
});
