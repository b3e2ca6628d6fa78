import { randomUUID } from 'node:crypto';

import {
  API_URL,
  captureScreen,
  createAccount,
  expect,
  goOffline,
  openApp,
  openTab,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-01-28T09:41:00+07:00');
});

test('calendar', async ({ page }) => {
  const account = await createAccount();
  for (const [name, lunarDay, lunarMonth] of [
    ['Giỗ ông nội', 12, 1],
    ['Giỗ cụ bà bên ngoại ở Nam Định, nhà bác cả làm', 15, 7],
  ] as const) {
    const body = { id: randomUUID(), name, lunarDay, lunarMonth, leapMonth: false, leadDays: 3 };
    await requireData(account.api.POST('/anniversaries', { body }));
  }
  await openApp(page, account);
  await openTab(page, 'calendar');
  await captureScreen(page, 'calendar-today');
  await page.getByRole('button', { name: t('calendar.nextMonth') }).click();
  await page.getByTestId('day-2027-02-06').click();
  await captureScreen(page, 'calendar');
  await page.getByTestId('anniversary-row').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-events');
  await page.getByTestId('anniversary-row').first().click();
  await captureScreen(page, 'anniversary-edit');
  await page.getByRole('button', { name: `${t('calendar.picker.month')}:` }).click();
  await captureScreen(page, 'anniversary-month');
  await page.getByRole('radio', { checked: true }).last().click();
  await page.getByRole('button', { name: `${t('calendar.picker.day')}:` }).click();
  await captureScreen(page, 'anniversary-day');
});

test('calendar empty and offline', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'calendar');
  await page.getByText(t('calendar.emptyMessage')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-empty');
  await goOffline(page);
  await page.getByTestId('calendar-add').click();
  await page.getByRole('textbox', { name: t('calendar.form.name') }).fill('Giỗ bà ngoại');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByText(t('calendar.waitingToSync'))).toBeVisible();
  await captureScreen(page, 'calendar-offline');
});

test('calendar load error', async ({ page }) => {
  await page.route(`${API_URL}/anniversaries*`, route => route.abort());
  await signIn(page);
  await openTab(page, 'calendar');
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-error');
});

test('calendar in chat', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'lưu ngày giỗ bà ngoại 30 tháng chạp');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await captureScreen(page, 'anniversary-card');
  await page.getByTestId('card-save').click();
  await sendMessage(page, 'mai có phải ngày hoàng đạo ko');
  await expect(page.getByText(t('calendar.answer.noAuspice'))).toBeVisible();
  await captureScreen(page, 'calendar-answer');
});
