import type { Page } from '@playwright/test';

import { API_URL, expect, goOffline, goOnline, sendMessage, signIn, t, test } from './support';
import { getButton, openAssistantScreen } from './support/assistants';

async function pickDish(page: Page, query: string) {
  await page.getByPlaceholder(t('nutrition.dish.search')).fill(query);
  await page.getByTestId('dish-result').first().click();
}

async function openNutritionScreen(page: Page) {
  await signIn(page, { assistantKeys: ['nutrition'] });
  await openAssistantScreen(page, 'nutrition');
}

test('a meal sentence with an edited portion reaches the daily total', async ({ page }) => {
  await signIn(page, { assistantKeys: ['nutrition'] });
  await sendMessage(page, 'vừa ăn 2 chén cơm với cá kho');
  await expect(page.getByTestId('card-kcal')).toHaveText('≈ 620 kcal');

  await getButton(page, t('nutrition.dish.decrease', { name: 'Cơm trắng' })).click();
  await page.getByTestId('card-save').click();
  await getButton(page, t('nutrition.card.openDiary')).click();

  await expect(page.getByTestId('day-kcal')).toContainText('≈ 520');
  await expect(page.getByText(t('nutrition.disclaimer'))).toBeVisible();
});

test('an unknown dish is saved with the kcal that the user gives', async ({ page }) => {
  await signIn(page, { assistantKeys: ['nutrition'] });
  await sendMessage(page, 'vừa ăn một tô bún sứa');

  await page.getByTestId('card-save').click();
  await getButton(page, t('nutrition.dish.enterKcal')).click();
  await page.getByRole('textbox', { name: t('nutrition.dish.servingKcal') }).fill('380');
  await getButton(page, t('common.done')).click();
  await page.getByTestId('card-save').click();

  await expect(page.getByTestId('saved-card')).toContainText(/Bún sứa.*≈ 380 kcal/);
});

test('a meal is added, edited and deleted on the Nutrition screen', async ({ page }) => {
  await openNutritionScreen(page);

  await getButton(page, t('nutrition.form.addTitle')).click();
  await pickDish(page, 'bun cha');
  await getButton(page, t('common.save')).click();
  await expect(page.getByTestId('day-kcal')).toContainText('≈ 600');

  await page.getByTestId('meal-row').click();
  await getButton(page, t('nutrition.dish.add')).click();
  await pickDish(page, 'nuoc mia');
  await getButton(page, t('common.saveChanges')).click();
  await expect(page.getByTestId('day-kcal')).toContainText('≈ 810');

  await page.getByTestId('meal-row').click();
  await getButton(page, t('common.delete')).click();
  await expect(page.getByText(t('nutrition.form.deleteTitle'))).toBeVisible();
  await getButton(page, t('common.delete')).click();
  await expect(page.getByTestId('meal-row')).toHaveCount(0);
});

test('a meal added offline is saved on reconnection', async ({ page }) => {
  const dishTableResponse = page.waitForResponse(`${API_URL}/dishes`);
  await openNutritionScreen(page);
  await (await dishTableResponse).finished();

  await goOffline(page);
  await getButton(page, t('nutrition.form.addTitle')).click();
  await pickDish(page, 'pho ga');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('nutrition.diary.unsentTitle'))).toBeVisible();
  await goOnline(page);

  await expect(page.getByTestId('day-kcal')).toContainText('≈ 410');
  await expect(page.getByTestId('meal-row')).toHaveCount(1);
});

test('closing the first dish picker abandons the new meal', async ({ page }) => {
  await openNutritionScreen(page);
  await getButton(page, t('nutrition.form.addTitle')).click();

  await getButton(page, t('common.close')).click();

  await getButton(page, t('nutrition.diary.previousWeek')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
