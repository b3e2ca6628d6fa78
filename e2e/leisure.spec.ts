import { expect, goOffline, sendMessage, signIn, t, test } from './support';
import { openAssistantScreen } from './support/assistants';

test('a film asked for in chat is shown with its source and the notice', async ({ page }) => {
  await signIn(page, { assistantKeys: ['leisure'] });

  await sendMessage(page, 'tìm phim Mắt Biếc');

  await expect(page.getByRole('button', { name: 'Mắt biếc 7,1/10 2019' })).toBeVisible();
  await expect(page.getByText('Nguồn: Dữ liệu mẫu')).toBeVisible();
  await expect(page.getByText('Chỉ tra thông tin')).toBeVisible();
});

test('a book search can be repeated offline after a relaunch', async ({ page }) => {
  async function searchBooks() {
    await openAssistantScreen(page, 'leisure');
    await page.getByRole('tab', { name: 'Sách' }).click();
    await page.getByRole('searchbox').fill('to hoai');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Dế Mèn phiêu lưu ký 3,9/5' })).toBeVisible();
  }
  await signIn(page);
  await searchBooks();

  await goOffline(page);
  await page.reload();
  await searchBooks();

  await expect(page.getByText('Có thể đã cũ')).toBeVisible();
});

test('a search scrolls its outcome into the viewport of a 360 x 640 phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, { assistantKeys: ['leisure'] });
  await openAssistantScreen(page, 'leisure');

  await page.getByRole('searchbox').fill('xyz');
  await page.keyboard.press('Enter');

  await expect(page.getByText(t('leisure.noResultTitle'))).toBeInViewport({ ratio: 1 });
});
