import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, openApp, sendMessage, signIn, t, test } from './support';
import { pressButton } from './support/buttons';
import { openCalendarSegment } from './support/calendar';

function getTextField(page: Page) {
  return page.getByRole('textbox', { name: t('journal.textLabel') });
}

test('appends from two offline devices both survive', async ({ browser, page }) => {
  const account = await signIn(page);
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await openApp(otherPage, account);
  for (const device of [page, otherPage]) {
    await expect(device.getByTestId('empty-chat')).toBeVisible();
    await goOffline(device);
  }
  await sendMessage(page, 'nhật ký: Sáng đi chợ hoa');
  await openCalendarSegment(page, 'journal');
  await openCalendarSegment(otherPage, 'journal');
  await pressButton(otherPage, t('journal.write'));
  await getTextField(otherPage).fill('Tối gói bánh chưng');
  await pressButton(otherPage, t('common.save'));
  await expect(page.getByTestId('journal-today')).toContainText('Sáng đi chợ hoa');
  await expect(otherPage.getByTestId('journal-today')).toContainText('Tối gói bánh chưng');

  await goOnline(page);
  await goOnline(otherPage);

  for (const device of [page, otherPage]) {
    await expect(device.getByTestId('journal-today')).toContainText('Sáng đi chợ hoa');
    await expect(device.getByTestId('journal-today')).toContainText('Tối gói bánh chưng');
  }
  await otherPage.unrouteAll({ behavior: 'ignoreErrors' });
  await otherContext.close();
});

test('a draft survives closing the editor and a relaunch', async ({ page }) => {
  await signIn(page);
  await openCalendarSegment(page, 'journal');
  await pressButton(page, t('journal.write'));
  await getTextField(page).fill('Đang viết dở');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: t('journal.mood.tired') })
    .click();

  await pressButton(page, t('common.close'));
  await expect(page.getByRole('button', { name: t('journal.continueDraft') })).toBeVisible();
  await page.reload();
  await openCalendarSegment(page, 'journal');
  await pressButton(page, t('journal.continueDraft'));

  await expect(getTextField(page)).toHaveValue('Đang viết dở');
  await expect(
    page.getByRole('dialog').getByRole('radio', { name: t('journal.mood.tired') })
  ).toBeChecked();
});

test('a note that the server appended can be edited and deleted', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'hôm nay vui lắm, ghi vào nhật ký nha');
  await expect(page.getByTestId('assistant-message')).toBeVisible();
  await openCalendarSegment(page, 'journal');
  const todayCard = page.getByTestId('journal-today');

  await pressButton(page, t('journal.writeMore'));
  await pressButton(page, t('journal.editText'));
  await expect(getTextField(page)).toHaveValue('hôm nay vui lắm');
  await getTextField(page).fill('Hôm nay rất vui');
  await pressButton(page, t('common.save'));
  await expect(todayCard).toContainText('Hôm nay rất vui');
  await expect(todayCard).not.toContainText('vui lắm');

  await pressButton(page, t('journal.writeMore'));
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('journal.deleteTitle'))).toBeVisible();
  await pressButton(page, t('common.delete'));
  await expect(todayCard).toContainText(t('journal.todayPrompt'));
});
