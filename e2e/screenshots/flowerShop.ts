import {
  captureScreen,
  createAccount,
  expect,
  openApp,
  requireData,
  signIn,
  t,
  test,
} from '../support';
import { getButton } from '../support/assistants';
import { addStems, openFlowerShop, sellStems } from '../support/flowerShop';

test('first night of the flower shop', async ({ page }) => {
  await signIn(page, { assistantKeys: ['leisure'] });
  await openFlowerShop(page);
  await expect(page.getByText(t('flowerShop.tutorial.stock.title'))).toBeVisible();
  await captureScreen(page, 'flower-shop-tutorial');
  await getButton(page, t('flowerShop.tutorial.skip')).click();
  await captureScreen(page, 'flower-shop-forecast');
  await getButton(page, t('flowerShop.forecast.start')).click();
  await sellStems(page, ['rose', 'rose', 'daisy']);
  await captureScreen(page, 'flower-shop-sale');
  await sellStems(page, ['rose', 'daisy', 'tulip']);
  await sellStems(page, ['rose', 'daisy', 'tulip']);
  await sellStems(page, ['rose', 'rose', 'daisy', 'daisy', 'daisy']);
  await captureScreen(page, 'flower-shop-level-up');
  await getButton(page, t('flowerShop.levelUp.close')).click();
  await captureScreen(page, 'flower-shop-result');
  await getButton(page, t('flowerShop.result.next')).click();
  await captureScreen(page, 'flower-shop-second-night');
});

test('flower shop at the top level', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['leisure'] });
  const progress = {
    starCount: 420,
    isTutorialDone: true,
    decorations: ['chime', 'jar', 'cat'],
    knownFavorites: ['neighbor'],
  };
  const inventory = { daisy: 5, rose: 8, tulip: 5, lotus: 3, apricot: 8, orchid: 2 };
  const body = {
    coins: 2680,
    inventory,
    level: 8,
    moveCount: 900,
    progress: JSON.stringify(progress),
  };
  await requireData(account.api.PUT('/game-save', { body }));
  await openApp(page, account);
  await openFlowerShop(page);
  await getButton(page, t('flowerShop.restock.title')).click();
  const increaseLabel = t('flowerShop.restock.increase', { flower: t('flowerShop.flowers.rose') });
  await getButton(page, increaseLabel).click({ clickCount: 2 });
  await captureScreen(page, 'flower-shop-restock');
  await getButton(page, t('flowerShop.restock.later')).click();
  await getButton(page, t('flowerShop.forecast.start')).click();
  await addStems(page, ['rose', 'rose', 'daisy']);
  await captureScreen(page, 'flower-shop-game');
  await getButton(page, t('flowerShop.stall.title')).click();
  await captureScreen(page, 'flower-shop-stall');
});
