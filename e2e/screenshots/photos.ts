import { API_URL, captureScreen, expect, goOffline, signIn, t, test } from '../support';
import { ANALYSIS_TIMEOUT, chooseImage, drawImage, sendPhoto } from '../support/photos';

test.slow();

test('receipt photo', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await page.getByTestId('composer-photo').click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen(page, 'photo-source');
  await chooseImage(page, drawImage('receipt'));
  await expect(page.getByTestId('confirm-card')).toBeVisible(ANALYSIS_TIMEOUT);
  await captureScreen(page, 'photo-receipt');
  await page.getByTestId('photo-message').click();
  await captureScreen(page, 'photo-viewer');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByTestId('composer-photo').click();
  await expect(page.getByText(t('subscription.limit.photos.title'))).toBeVisible();
  await captureScreen(page, 'photo-quota');
});

test('meal photo', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await sendPhoto(page, 'meal', drawImage('blank'));
  await expect(page.getByText(t('photos.retake'))).toBeVisible(ANALYSIS_TIMEOUT);
  await captureScreen(page, 'photo-unrecognized');
  await page.getByText(t('photos.retake')).click();
  await chooseImage(page, drawImage('meal'));
  await expect(page.getByTestId('confirm-card')).toBeVisible(ANALYSIS_TIMEOUT);
  await captureScreen(page, 'photo-meal');
});

test('photo in transit', async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/photos`, () => undefined);
  await sendPhoto(page, 'meal', drawImage('meal'));
  await expect(page.getByTestId('pending-photo')).toBeVisible();
  await captureScreen(page, 'photo-uploading');
  await page.route(`${API_URL}/photos`, route => route.abort());
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(t('records.waitingToSend'))).toBeVisible();
  await captureScreen(page, 'photo-queued');
});

test('camera denied', async ({ context, page }) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions(['local-network-access']);
  await signIn(page);
  await page.getByTestId('composer-photo').click();
  await page.getByRole('button', { name: t('photos.sources.camera') }).click();
  await expect(page.getByText(t('photos.cameraDenied'))).toBeVisible();
  await captureScreen(page, 'photo-camera-denied');
});
