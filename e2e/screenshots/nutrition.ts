import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createAccount,
  expect,
  goOffline,
  openApp,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';
import { getButton, openAssistantScreen, suspendRequests } from '../support/assistants';

const MEALS: [dayIndex: number, time: string, dishKey: string, quantity: number][] = [
  [6, '07:30', 'pho_bo_tai', 1],
  [6, '12:30', 'com_tam_suon', 1],
  [6, '15:30', 'sua_chua_trai_cay', 1],
  [5, '12:30', 'bun_cha', 2.75],
  [4, '12:30', 'com_ga', 2.75],
  [3, '12:30', 'bun_bo_hue', 3],
  [2, '12:30', 'mi_quang', 3.75],
  [1, '12:30', 'lau_bo', 3],
  [0, '12:30', 'com_chien', 3.25],
];

test('nutrition', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['nutrition'] });
  const { days } = await requireData(account.api.GET('/meals/week'));
  for (const [dayIndex, time, dishKey, quantity] of MEALS) {
    const eatenAt = `${days[dayIndex]?.date}T${time}:00+07:00`;
    const items = [{ dishKey, name: dishKey, quantity, servingKcal: null }];
    const body = { id: randomUUID(), eatenAt, items };
    await requireData(account.api.POST('/meals', { body }));
  }
  const resumeRequests = await suspendRequests(page, '/meals/week');
  await openApp(page, account);
  await openAssistantScreen(page, 'nutrition');
  await captureScreen(page, 'nutrition-loading');
  resumeRequests();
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
  await openAssistantScreen(page, 'nutrition');
  await expect(page.getByText(t('nutrition.diary.emptyTitle'), { exact: true })).toBeVisible();
  await captureScreen(page, 'nutrition-empty');

  await getButton(page, t('nutrition.form.addTitle')).click();
  await page.getByTestId('dish-result').first().click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await captureScreen(page, 'meal-add');
  await goOffline(page);
  await getButton(page, t('common.save')).click();
  await page.getByText(t('records.waitingToSave'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'nutrition-offline');
});

test('meal card', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await sendMessage(page, 'sáng nay ăn 1 tô phở bò tái với rau thơm');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'meal-card');
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toBeVisible();
  await captureScreen(page, 'meal-card-saved');
  await sendMessage(page, 'trưa nay ăn một tô bún sứa');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'meal-card-unknown');
});
