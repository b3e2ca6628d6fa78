import { openFlowerShop, pressButton, sellStems, addStems } from '../support/flowerShop';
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

test('first night of the flower shop', async ({ page }) => {
  await signIn(page, { assistantKeys: ['leisure'] });
  await openFlowerShop(page);
  await expect(page.getByText(t('flowerShop.tutorial.stock.title'))).toBeVisible();
  await captureScreen(page, 'flower-shop-tutorial');
  await pressButton(page, t('flowerShop.tutorial.skip'));
  await captureScreen(page, 'flower-shop-forecast');
  await pressButton(page, t('flowerShop.forecast.start'));
  await sellStems(page, ['rose', 'rose', 'daisy']);
  await captureScreen(page, 'flower-shop-sale');
  await sellStems(page, ['rose', 'daisy', 'tulip']);
  await sellStems(page, ['rose', 'daisy', 'tulip']);
  await sellStems(page, ['rose', 'rose', 'daisy', 'daisy', 'daisy']);
  await captureScreen(page, 'flower-shop-level-up');
  await pressButton(page, t('flowerShop.levelUp.close'));
  await captureScreen(page, 'flower-shop-result');
});

test('flower shop at the top level', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['leisure'] });
  const progress = {
    starCount: 420,
    isTutorialDone: true,
    decorations: ['chime', 'jar', 'star', 'cat'],
  };
  const inventory = { daisy: 5, rose: 8, tulip: 5, lotus: 3, apricot: 8, orchid: 2 };
  const body = {
    coins: 1280,
    inventory,
    level: 8,
    moveCount: 900,
    progress: JSON.stringify(progress),
  };
  await requireData(account.api.PUT('/game-save', { body }));
  await openApp(page, account);
  await openFlowerShop(page);
  await pressButton(page, t('flowerShop.restock.title'));
  await captureScreen(page, 'flower-shop-restock');
  await pressButton(page, t('flowerShop.restock.later'));
  await pressButton(page, t('flowerShop.forecast.start'));
  await addStems(page, ['rose', 'rose', 'daisy']);
  await captureScreen(page, 'flower-shop-game');
  await pressButton(page, t('flowerShop.stall.title'));
  await captureScreen(page, 'flower-shop-stall');
});
