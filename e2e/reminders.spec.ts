import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, requireData, sendMessage, signIn, t, test } from './support';
import { pressButton } from './support/buttons';
import { openCalendarSegment } from './support/calendar';

const MINUTE_MS = 60_000;

/** Replaces the browser's notifications, and returns the bodies of those that the page shows. */
async function recordNotifications(page: Page) {
  const bodies: string[] = [];
  await page.exposeFunction('recordNotification', (body: string) => bodies.push(body));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static async requestPermission() {}
    constructor(title, { body }) { recordNotification(body); }
  }`);
  return bodies;
}

function formatClockTime(timestamp: number) {
  return new Date(timestamp).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Asia/Ho_Chi_Minh',
  });
}

async function fillNewReminder(page: Page, text: string) {
  await page
    .getByRole('button', { name: t('reminders.add') })
    .first()
    .click();
  await page.getByLabel(t('reminders.text')).fill(text);
}

test('acceptance check 8: a reminder from a sentence arrives at its time and appears in chat once', async ({
  page,
}) => {
  const notifications = await recordNotifications(page);
  await page.clock.install();
  await signIn(page);
  // The server's clock cannot be set, so the sentence names a time two minutes ahead.
  const dueTimestamp = (Math.floor(Date.now() / MINUTE_MS) + 2) * MINUTE_MS;
  await sendMessage(page, `nhắc tôi gọi mẹ lúc ${formatClockTime(dueTimestamp)}`);
  await page.getByTestId('card-save').click();
  await expect(page.getByText(t('reminders.saved'))).toBeVisible();
  expect(notifications).toEqual([]);

  await page.clock.setSystemTime(dueTimestamp);

  await expect.poll(() => notifications).toEqual(['Gọi mẹ']);
  const completeButton = page.getByRole('button', { name: t('reminders.complete') });
  await expect(completeButton).toHaveCount(1);
  await page.reload();
  await completeButton.click();
  await openCalendarSegment(page, 'reminders');
  await expect(page.getByTestId('reminder-done')).toContainText('Gọi mẹ');
});

test('the editor refuses a past time and keeps the text', async ({ page }) => {
  await signIn(page);
  await openCalendarSegment(page, 'reminders');
  await fillNewReminder(page, 'Tưới cây mai');
  await page.getByTestId('reminder-date').click();
  await page.getByTestId('date-time-input').fill('2024-01-01');
  await pressButton(page, t('common.done'));

  await pressButton(page, t('common.save'));

  await expect(page.getByText(t('reminders.pastTime'))).toBeVisible();
  await expect(page.getByLabel(t('reminders.text'))).toHaveValue('Tưới cây mai');
});

test('a reminder added offline survives a relaunch and reaches the server', async ({ page }) => {
  const { api } = await signIn(page);
  await openCalendarSegment(page, 'reminders');
  await expect(page.getByText(t('reminders.emptyTitle'))).toBeVisible();
  await goOffline(page);
  await fillNewReminder(page, 'Uống vitamin');
  await page.getByRole('radio', { name: t('reminders.repeats.daily') }).click();
  await pressButton(page, t('common.save'));
  await expect(page.getByTestId('reminder-list')).toContainText('Uống vitamin');
  await page.reload();
  await openCalendarSegment(page, 'reminders');
  await expect(page.getByTestId('reminder-list')).toContainText('Uống vitamin');

  await goOnline(page);

  await expect
    .poll(async () => (await requireData(api.GET('/reminders'))).results)
    .toMatchObject([{ text: 'Uống vitamin', repeat: 'daily' }]);
});

test('a reminder can be edited and deleted', async ({ page }) => {
  await signIn(page);
  await openCalendarSegment(page, 'reminders');
  await fillNewReminder(page, 'Gọi mẹ');
  await pressButton(page, t('common.save'));
  const list = page.getByTestId('reminder-list');

  await list.getByText('Gọi mẹ', { exact: true }).click();
  await page.getByLabel(t('reminders.text')).fill('Gọi ba');
  await pressButton(page, t('common.saveChanges'));
  await list.getByText('Gọi ba', { exact: true }).click();
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('reminders.deleteTitle'))).toBeVisible();
  await pressButton(page, t('common.delete'));

  await expect(page.getByText(t('reminders.emptyTitle'))).toBeVisible();
});
