import { randomUUID } from 'node:crypto';

import { addLocalDays, toLocalDate } from '../../apps/mobile/src/format/localDate';
import {
  API_URL,
  captureScreen,
  createAccount,
  expect,
  goOffline,
  openApp,
  requireData,
  signIn,
  t,
  test,
} from '../support';
import { pressButton } from '../support/buttons';
import { openCalendarSegment } from '../support/calendar';

const JOURNAL_ENTRIES = [
  ['happy', 'Nhận thưởng Tết rồi! Mua được chiếc khăn màu mẹ thích.'],
  ['okay', 'Nấu gà kho gừng, cả phòng trọ thơm lừng. Tối đọc sách rồi ngủ sớm.'],
  ['tired', 'Việc cuối năm hơi dồn. Đi bộ một vòng hồ thấy nhẹ người hơn.'],
  [null, 'Lẩu tất niên với nhóm bạn cũ, vui ghê.'],
] as const;

test('journal', async ({ page }) => {
  const account = await createAccount();
  const today = toLocalDate(new Date());
  for (const [index, [mood, text]] of JOURNAL_ENTRIES.entries()) {
    const body = { id: randomUUID(), date: addLocalDays(today, -index), mood, text };
    await requireData(account.api.POST('/journal-entries/append', { body }));
  }
  await openApp(page, account);
  await openCalendarSegment(page, 'journal');
  await expect(page.getByTestId('journal-entry').first()).toBeVisible();
  await captureScreen(page, 'journal');

  await page.getByRole('button', { name: t('journal.writeMore') }).click();
  await page.getByLabel(t('journal.textLabel')).fill('Tối nay gọi về khoe với mẹ');
  await captureScreen(page, 'journal-edit');

  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goOffline(page);
  await page.getByRole('radio', { name: t('journal.mood.delighted') }).click();
  await captureScreen(page, 'journal-draft-offline');
});

test('empty journal', async ({ page }) => {
  await signIn(page);
  await openCalendarSegment(page, 'journal');
  await expect(page.getByText(t('journal.emptyTitle'))).toBeAttached();
  await captureScreen(page, 'journal-empty');

  await pressButton(page, t('journal.write'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('journal.emptyError'))).toBeVisible();
  await captureScreen(page, 'journal-edit-invalid');
});

test('journal load error', async ({ page }) => {
  await page.route(`${API_URL}/journal-entries*`, route => route.abort());
  await signIn(page);
  await openCalendarSegment(page, 'journal');
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-error');
});
