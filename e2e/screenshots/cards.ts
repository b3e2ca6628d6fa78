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

const DAY_MS = 86_400_000;

test('cards screen', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['cards'] });
  const sentAt = new Date(Date.now() - DAY_MS).toISOString();
  await requireData(
    account.api.POST('/messages', { body: { id: randomUUID(), text: 'rút bài tarot', sentAt } })
  );
  await openApp(page, account);
  await openAssistantScreen(page, 'cards');
  await expect(page.getByTestId('card-draw-row')).toBeAttached();
  await captureScreen(page, 'cards-undrawn');

  await page.getByRole('button', { name: t('cards.drawThree') }).click();
  await page.getByRole('button', { name: t('cards.redraw.action') }).click();
  await captureScreen(page, 'cards-redraw');

  await page.getByRole('button', { name: t('cards.redraw.keep') }).click();
  await captureScreen(page, 'cards-tarot');

  await page.getByRole('button', { name: t('cards.history.open') }).click();
  await captureScreen(page, 'cards-history');

  await page.getByTestId('card-draw-row').last().click();
  await captureScreen(page, 'cards-earlier-draw');

  await page.getByTestId('drawn-card').last().click();
  await captureScreen(page, 'cards-meaning');
});

test('cards in chat', async ({ page }) => {
  await signIn(page, { assistantKeys: ['cards'] });
  await sendMessage(page, 'trải bài Lenormand');
  await expect(page.getByTestId('drawn-card')).toHaveCount(3);
  await captureScreen(page, 'cards-chat');

  await page.getByRole('button', { name: t('cards.open') }).click();
  await expect(page.getByTestId('card-reading')).toBeAttached();
  await captureScreen(page, 'cards-lenormand');
});

test('cards while loading, without history and offline', async ({ page }) => {
  const resumeRequests = await suspendRequests(page, '/card-draws/today');
  await signIn(page, { assistantKeys: ['cards'] });
  await openAssistantScreen(page, 'cards');
  await captureScreen(page, 'cards-loading');

  resumeRequests();
  await getButton(page, t('cards.history.open')).click();
  await expect(page.getByText(t('cards.history.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'cards-history-empty');

  await getButton(page, t('common.close')).click();
  await page.getByRole('tab', { name: t('cards.spread.tarot_one') }).click();
  await goOffline(page);
  await getButton(page, t('cards.drawOne')).click();
  await expect(page.getByText(t('common.networkError'))).toBeVisible();
  await captureScreen(page, 'cards-offline');
});
