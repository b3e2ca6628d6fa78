import { randomUUID } from 'node:crypto';

import { addLocalDays, getToday, parseLocalDate } from '../../apps/mobile/src/format/localDate';
import {
  captureScreen,
  createAccount,
  expect,
  openApp,
  openTab,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';

const MEALS: [dayOffset: number, hour: number, dishKey: string, quantity: number][] = [
  [0, 7, 'pho_bo_tai', 1],
  [0, 12, 'com_tam_suon', 1],
  [0, 15, 'sua_chua_trai_cay', 1],
  [-1, 12, 'bun_cha', 2.75],
  [-2, 12, 'com_ga', 2.75],
  [-3, 12, 'bun_bo_hue', 3],
  [-4, 12, 'mi_quang', 3.75],
  [-5, 12, 'lau_bo', 3],
  [-6, 12, 'com_chien', 3.25],
];

test('nutrition', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['nutrition'] });
  for (const [dayOffset, hour, dishKey, quantity] of MEALS) {
    const eatenAt = parseLocalDate(addLocalDays(getToday(), dayOffset));
    eatenAt.setHours(hour, 30);
    const items = [{ dishKey, name: dishKey, quantity, servingKcal: null }];
    const body = { id: randomUUID(), eatenAt: eatenAt.toISOString(), items };
    await requireData(account.api.POST('/meals', { body }));
  }
  await openApp(page, account);
  await openTab(page, 'assistants');
  await page.getByTestId('assistant-tile-nutrition').click();
  await expect(page.getByTestId('meal-row')).toHaveCount(3);
  await captureScreen(page, 'nutrition');
  await page.getByTestId('meal-row').first().click();
  await captureScreen(page, 'meal-edit');
  await page.getByRole('button', { name: t('nutrition.dish.add') }).click();
  await expect(page.getByTestId('dish-result').first()).toBeVisible();
  await captureScreen(page, 'dish-picker');
  await page.getByRole('button', { name: t('nutrition.dish.enterKcal') }).click();
  await captureScreen(page, 'dish-custom');
});

test('nutrition without meals', async ({ page }) => {
  await signIn(page, { assistantKeys: ['nutrition'] });
  await openTab(page, 'assistants');
  await page.getByTestId('assistant-tile-nutrition').click();
  await expect(page.getByText(t('nutrition.diary.emptyTitle'), { exact: true })).toBeVisible();
  await captureScreen(page, 'nutrition-empty');
});

test('meal card', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await sendMessage(page, 'sáng nay ăn 1 tô phở bò tái với rau thơm');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'meal-card');
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toBeVisible();
  await sendMessage(page, 'trưa nay ăn một tô bún sứa');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'meal-card-unknown');
});
