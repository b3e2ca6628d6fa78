import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addLocalDays, toLocalDate } from '../../apps/mobile/src/format/localDate';
import {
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

const JOURNAL_PAGES = [
  ['happy', 'Nhận thưởng Tết rồi! Mua được chiếc khăn màu mẹ thích.'],
  ['okay', 'Nấu gà kho gừng, cả phòng trọ thơm lừng. Tối đọc sách rồi ngủ sớm.'],
  ['tired', 'Việc cuối năm hơi dồn. Đi bộ một vòng hồ thấy nhẹ người hơn.'],
  [null, 'Lẩu tất niên với nhóm bạn cũ, vui ghê.'],
] as const;

async function openJournal(page: Page): Promise<void> {
  await openTab(page, 'calendar');
  await page.getByRole('tab', { name: t('calendar.segments.journal') }).click();
}

/** Replaces the browser's recognizer with one that hears `transcript`, or else reports `error`. */
async function stubRecognition(page: Page, outcome: { error?: string; transcript?: string }) {
  await page.evaluate(({ error, transcript }) => {
    class StubRecognition {
      declare onerror: (event: unknown) => void;
      declare onresult: (event: unknown) => void;

      start() {
        if (error) this.onerror({ error });
        else this.onresult({ results: [[{ transcript }]] });
      }

      abort() {
        // The stub holds no microphone.
      }
    }
    Object.assign(globalThis, { webkitSpeechRecognition: StubRecognition });
  }, outcome);
}

test('journal', async ({ page }) => {
  const account = await createAccount();
  const today = toLocalDate(new Date());
  for (const [index, [mood, text]] of JOURNAL_PAGES.entries()) {
    const body = { id: randomUUID(), date: addLocalDays(today, -index), mood, text };
    await requireData(account.api.POST('/journal-entries/append', { body }));
  }
  await openApp(page, account);
  await openJournal(page);
  await expect(page.getByTestId('journal-entry').first()).toBeVisible();
  await captureScreen(page, 'journal');

  await page.getByRole('button', { name: t('journal.writeMore') }).click();
  await page.getByLabel(t('journal.textLabel')).fill('Tối nay gọi về khoe với mẹ');
  await captureScreen(page, 'journal-edit');

  await page
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goOffline(page);
  await page.getByRole('radio', { name: t('journal.mood.delighted') }).click();
  await captureScreen(page, 'journal-draft-offline');
});

test('empty journal', async ({ page }) => {
  await signIn(page);
  await openJournal(page);
  await expect(page.getByText(t('journal.emptyTitle'))).toBeAttached();
  await captureScreen(page, 'journal-empty');
});

test('answers on the device', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await goOffline(page);
  for (const text of ['nhật ký: trời đẹp', '5 chia 0', '1tr250 : 3', '12*35+7']) {
    await sendMessage(page, text);
  }
  await captureScreen(page, 'chat-device-skills');
});

test('voice', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await stubRecognition(page, { error: 'not-allowed' });
  await page.getByTestId('composer-voice').click();
  await captureScreen(page, 'voice-denied');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await stubRecognition(page, { transcript: 'trưa ăn bún chả năm mươi' });
  await page.getByTestId('composer-voice').click();
  await captureScreen(page, 'voice');
});
