import { randomUUID } from 'node:crypto';

import {
  type Account,
  API_URL,
  expect,
  goOffline,
  goOnline,
  openTab,
  requireData,
  signIn,
  t,
  test,
} from './support';
import { ANALYSIS_TIMEOUT, chooseImage, drawImage, sendPhoto } from './support/photos';
import { buyMonthlyPlan, openPaywall } from './support/premium';

const LIMIT_TITLE = 'Hôm nay hết lượt ảnh rồi';

test.slow();

function getUsage({ api }: Account) {
  return requireData(api.GET('/me/usage'));
}

test('acceptance check 5: a second photo of a free user prompts an upgrade and is not uploaded', async ({
  page,
}) => {
  const account = await signIn(page);
  await sendPhoto(page, 'receipt', drawImage('receipt'));
  await expect(page.getByTestId('card-amount')).toContainText('286.000', ANALYSIS_TIMEOUT);
  await expect(page.getByTestId('receipt-item')).toHaveCount(3);
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toBeVisible();
  const uploadUrls: string[] = [];
  page.on('request', request => {
    if (request.url() === `${API_URL}/photos`) uploadUrls.push(request.url());
  });

  await page.getByTestId('composer-photo').click();

  const prompt = page.getByRole('dialog', { name: LIMIT_TITLE });
  await expect(prompt.getByRole('button', { name: 'Xem Premium' })).toBeVisible();
  expect(uploadUrls).toEqual([]);
  expect(await getUsage(account)).toMatchObject({ photosToday: 1, transactionCount: 1 });
});

test('a Premium user sends 15 photos, and not a 16th', async ({ page }) => {
  const account = await signIn(page);
  await openPaywall(page);
  await buyMonthlyPlan(page);
  const image = drawImage('meal');
  for (let index = 0; index < 14; index += 1) {
    const response = await page.request.post(`${API_URL}/photos`, {
      headers: { Authorization: `Bearer ${account.tokens.accessToken}` },
      multipart: { id: randomUUID(), image, kind: 'meal' },
    });
    expect(response.status()).toBe(200);
  }
  await openTab(page, 'chat');

  await page.getByTestId('composer-photo').click();
  await expect(page.getByText('Còn 1 ảnh hôm nay')).toBeVisible();
  await page.getByRole('radio', { name: t('photos.kinds.meal') }).click();
  await chooseImage(page, image);
  await expect.poll(() => getUsage(account), ANALYSIS_TIMEOUT).toMatchObject({ photosToday: 15 });
  await page.getByTestId('composer-photo').click();

  await expect(page.getByRole('dialog', { name: LIMIT_TITLE })).toContainText('15 / 15');
});

test('a meal photo taken offline survives a relaunch and counts once', async ({ page }) => {
  const account = await signIn(page, { assistantKeys: ['nutrition'] });
  await openTab(page, 'assistants');
  await page.getByTestId('assistant-tile-nutrition').click();
  await goOffline(page);
  await page.getByRole('button', { name: t('photos.captureMeal') }).click();
  await chooseImage(page, drawImage('meal'));
  await expect(page.getByTestId('pending-photo')).toContainText(t('records.waitingToSend'));

  await page.reload();
  await expect(page.getByTestId('pending-photo')).toBeVisible();
  await goOnline(page);

  await expect(page.getByTestId('card-kcal')).toContainText('≈', ANALYSIS_TIMEOUT);
  await expect(page.getByTestId('photo-message')).toHaveCount(1);
  expect(await getUsage(account)).toMatchObject({ photosToday: 1 });
});

test('an unrecognized meal uses no quota and is logged by name', async ({ page }) => {
  const account = await signIn(page, { assistantKeys: ['nutrition'] });
  await sendPhoto(page, 'meal', drawImage('blank'));

  await page.getByRole('button', { name: t('photos.pickDish') }).click(ANALYSIS_TIMEOUT);
  await page.getByTestId('dish-result').first().click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();

  await expect(page.getByTestId('pending-photo')).toBeHidden();
  const { days } = await requireData(account.api.GET('/meals/week'));
  expect(days.flatMap(day => day.meals)).toHaveLength(1);
  expect(await getUsage(account)).toMatchObject({ photosToday: 0 });
});
