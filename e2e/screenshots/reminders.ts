import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '../../apps/mobile/src/api/types';
import { addLocalDays, getToday } from '../../apps/mobile/src/format/localDate';
import {
  API_URL,
  captureScreen,
  createAccount,
  expect,
  goOffline,
  goOnline,
  openApp,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';
import { pressButton } from '../support/buttons';
import { openCalendarSegment } from '../support/calendar';

type Row = [string, dayOffset: number, string, Schemas['ReminderRepeat'], isDone?: boolean];

async function openReminders(page: Page, rows: Row[]) {
  const account = await createAccount();
  for (const [text, dayOffset, dueTime, repeat, isDone] of rows) {
    const dueDate = addLocalDays(getToday(), dayOffset);
    const completedOn = isDone ? dueDate : null;
    const savedAt = '2026-01-01T00:00:00Z';
    const body = { id: randomUUID(), text, dueDate, dueTime, repeat, completedOn, savedAt };
    await requireData(account.api.POST('/reminders', { body }));
  }
  await page.addInitScript(
    "Object.defineProperty(Notification, 'permission', { value: 'denied' })"
  );
  await openApp(page, account);
  await openCalendarSegment(page, 'reminders');
}

test('reminders', async ({ page }) => {
  await page.clock.setSystemTime(`${getToday()}T09:41:00+07:00`);
  await openReminders(page, [
    ['Gọi mẹ', 0, '20:00', 'none'],
    ['Uống vitamin', 0, '21:30', 'daily'],
    ['Cúng ông Táo', 20, '09:00', 'yearly-lunar'],
    ['Đóng tiền nhà', 22, '09:00', 'monthly'],
    ['Đặt vé xe về quê', -1, '12:00', 'none', true],
    ['Lấy áo dài ở tiệm', -1, '17:30', 'none', true],
  ]);
  await expect(page.getByTestId('reminder-today').first()).toBeVisible();
  await captureScreen(page, 'reminders');
});

test('overdue reminders', async ({ page }) => {
  await page.clock.setSystemTime(`${getToday()}T09:41:00+07:00`);
  await openReminders(page, [
    ['Gọi cho ban quản lý chung cư hỏi về phí gửi xe năm nay', -2, '15:00', 'none'],
    ['Uống vitamin', 0, '08:00', 'daily'],
    ['Cúng ông Táo', 20, '09:00', 'yearly-lunar'],
  ]);
  await expect(page.getByTestId('reminder-overdue')).toBeVisible();
  await captureScreen(page, 'reminders-overdue');
  await page.getByTestId('reminder-upcoming').click();
  await captureScreen(page, 'reminder-edit');
});

test('reminder offline and refused', async ({ page }) => {
  await openReminders(page, []);
  await expect(page.getByText(t('reminders.emptyTitle'))).toBeVisible();
  await goOffline(page);
  await page.getByTestId('calendar-add').click();
  await page.getByLabel(t('reminders.text')).fill('Tưới cây mai');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'reminders-offline');

  // The server refuses an empty body.
  await page.route(`${API_URL}/reminders`, route => route.continue({ postData: '{}' }));
  await goOnline(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'reminders-refused');
});

test('reminders loading and load error', async ({ page }) => {
  await page.route(`${API_URL}/reminders*`, () => undefined);
  await openReminders(page, []);
  await captureScreen(page, 'reminders-loading');
  await page.route(`${API_URL}/reminders*`, route => route.abort());
  await page.reload();
  await openCalendarSegment(page, 'reminders');
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-error');
});

test('reminder editor', async ({ page }) => {
  await openReminders(page, []);
  await expect(page.getByText(t('reminders.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'reminders-empty');
  await page
    .getByRole('button', { name: t('reminders.add') })
    .first()
    .click();
  await page.getByLabel(t('reminders.text')).fill('Tưới cây mai');
  await page.getByRole('radio', { name: t('reminders.repeats.daily') }).click();
  await page.getByTestId('reminder-date').click();
  await page.getByTestId('date-time-input').fill(addLocalDays(getToday(), -1));
  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByText(t('reminders.pastTime'))).toBeVisible();
  await captureScreen(page, 'reminder-editor');
});

test('reminder in chat', async ({ page }) => {
  const { api } = await signIn(page, { assistantKeys: ['info', 'money', 'nutrition'] });
  await sendMessage(page, 'nhắc tôi gọi mẹ lúc 22:00');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'chat-reminder');
  await page.getByTestId('card-save').click();
  await expect(page.getByText(t('reminders.saved'))).toBeVisible();
  const [reminder] = (await requireData(api.GET('/reminders'))).results;
  await page.clock.setSystemTime(`${reminder?.dueDate}T22:00:00+07:00`);
  await expect(page.getByRole('button', { name: t('reminders.complete') })).toBeVisible();
  await captureScreen(page, 'chat-reminder-due');
});
