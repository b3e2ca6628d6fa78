import type { Page } from '@playwright/test';

import {
  expect,
  goOffline,
  goOnline,
  openTab,
  requireData,
  sendMessage,
  signIn,
  t,
  test,
} from './support';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-01-28T09:41:00+07:00');
});

async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('radiogroup', { name: label })).toBeHidden();
}

async function addAnniversary(page: Page) {
  await page.getByTestId('calendar-add').click();
  await page.getByRole('textbox', { name: t('calendar.form.name') }).fill('Giỗ ông nội');
  await selectOption(page, t('calendar.picker.day'), '15');
  await selectOption(page, t('calendar.picker.month'), 'Bảy');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
}

test('acceptance check 9: an anniversary on lunar 15/7 is marked on its solar date this year', async ({
  page,
}) => {
  await signIn(page);
  await openTab(page, 'calendar');

  await addAnniversary(page);

  await expect(page.getByTestId('day-2027-08-16').getByTestId('anniversary-marker')).toBeVisible();
  await expect(page.getByTestId('anniversary-marker')).toHaveCount(1);
});

test('an anniversary added offline survives a relaunch and reaches the server', async ({
  page,
}) => {
  const { api } = await signIn(page);
  await openTab(page, 'calendar');
  await expect(page.getByText(t('calendar.emptyMessage'))).toBeVisible();
  await goOffline(page);
  await addAnniversary(page);
  await expect(page.getByText(t('calendar.waitingToSync'))).toBeVisible();

  await page.reload();
  await openTab(page, 'calendar');
  await expect(page.getByTestId('anniversary-row')).toContainText('Giỗ ông nội');
  await goOnline(page);

  await expect
    .poll(async () => (await requireData(api.GET('/anniversaries'))).results)
    .toMatchObject([{ name: 'Giỗ ông nội', lunarDay: 15, lunarMonth: 7 }]);
});

test('an anniversary saved in chat can be edited and deleted on the calendar', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'lưu ngày giỗ bà ngoại 12/1 âm');
  await page.getByTestId('card-save').click();
  await page.getByRole('button', { name: t('calendar.card.openCalendar'), exact: true }).click();
  const row = page.getByTestId('anniversary-row');

  await row.click();
  await page.getByRole('radio', { name: '7 ngày' }).click();
  await page.getByRole('button', { name: t('common.saveChanges') }).click();
  await expect(row).toContainText('nhắc trước 7 ngày');

  await row.click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await page
    .getByRole('button', { name: t('common.delete') })
    .last()
    .click();
  await expect(page.getByText(t('calendar.emptyMessage'))).toBeVisible();
});

test('a question that the server routes is answered from the device calendar', async ({ page }) => {
  await signIn(page);

  await sendMessage(page, 'nghỉ Tết 2030 từ ngày nào');

  await expect(page.getByTestId('assistant-message').last()).toContainText('Thứ Bảy, 02/02/2030');
});
