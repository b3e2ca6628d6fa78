import type { Page } from '@playwright/test';

import {
  type ApiClient,
  API_URL,
  createAccount,
  expect,
  goOffline,
  goOnline,
  openApp,
  openTab,
  requireData,
  sendMessage,
  signIn,
  test,
} from './support';

const THREE_ITEMS = 'sáng phở 45k, đổ xăng 70k, mua khăn tặng mẹ 250k';
const WAITING_TO_SEND = 'Đang chờ, có mạng sẽ tự gửi';
const SAVED = 'Đã lưu vào Sổ tiền';

async function listTransactions(api: ApiClient) {
  return (await requireData(api.GET('/transactions'))).results;
}

async function listAmounts(api: ApiClient) {
  return (await listTransactions(api)).map(({ amount }) => amount).sort((a, b) => a - b);
}

async function listUserTexts(api: ApiClient) {
  const { results } = await requireData(api.GET('/messages'));
  return results.filter(({ role }) => role === 'user').map(({ text }) => text);
}

async function saveCard(page: Page) {
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toContainText(SAVED);
}

/** Lets the server commit the first POST to `path`, and drops its response. */
async function dropFirstResponse(page: Page, path: string) {
  const counter = { requestCount: 0 };
  await page.route(`${API_URL}${path}`, async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    counter.requestCount += 1;
    if (counter.requestCount > 1) return route.fallback();
    await route.fetch();
    return route.abort();
  });
  return counter;
}

test('acceptance check 3: a sentence becomes a card, and Save adds it to Transactions', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-01-28T09:41:00+07:00');
  const { api } = await signIn(page);

  await sendMessage(page, 'hôm qua mua thịt gà 95k');

  const card = page.getByTestId('confirm-card');
  await expect(card).toContainText('95.000 ₫');
  await expect(card.getByRole('tab', { name: 'Chi', selected: true })).toBeVisible();
  await expect(card).toContainText('Ăn uống');
  await expect(card).toContainText('Hôm qua, 27/01');
  expect(await listTransactions(api)).toEqual([]);

  await saveCard(page);
  await openTab(page, 'money');

  await expect(page.getByRole('button', { name: /Thịt gà.*95\.000/ })).toBeVisible();
  expect(await listTransactions(api)).toMatchObject([
    { amount: 95_000, category: 'food', direction: 'out', occurredOn: '2026-01-27' },
  ]);
});

test('acceptance check 4: Cancel leaves no transaction', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, 'hôm qua mua thịt gà 95k');

  await page.getByTestId('card-cancel').click();

  await expect(page.getByTestId('cancelled-card')).toContainText('Thịt gà');
  expect(await listTransactions(api)).toEqual([]);
});

test('edits survive a relaunch and are saved', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, 'mua thịt gà 95k');

  await page.getByTestId('card-category').click();
  await page.getByRole('radio', { name: 'Quà tặng' }).click();
  await page.getByTestId('card-amount').click();
  await page.getByRole('textbox', { name: 'Số tiền' }).fill('120000');
  await page.getByRole('textbox', { name: 'Ghi chú' }).fill('Gà biếu bà');
  await page.getByRole('button', { name: 'Xong' }).click();
  await expect(page.getByTestId('confirm-card')).toContainText('120.000 ₫');
  await page.reload();
  await saveCard(page);

  expect(await listTransactions(api)).toMatchObject([
    { amount: 120_000, category: 'gifts', note: 'Gà biếu bà' },
  ]);
});

test('undo removes the transaction and reopens the card', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, 'đổ xăng 70k');
  await saveCard(page);

  await page.getByRole('button', { name: 'Hoàn tác' }).click();

  await expect(page.getByTestId('confirm-card')).toContainText('70.000 ₫');
  expect(await listTransactions(api)).toEqual([]);
});

test('an unticked row of a card with several items is not saved', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, THREE_ITEMS);
  await expect(page.getByTestId('confirm-card')).toContainText('365.000 ₫');

  await page.getByRole('checkbox', { name: /xăng/ }).click();

  await expect(page.getByTestId('confirm-card')).toContainText('295.000 ₫');
  await saveCard(page);
  expect(await listAmounts(api)).toEqual([45_000, 250_000]);
});

test('the next message supplies a missing amount', async ({ page }) => {
  await signIn(page);
  await sendMessage(page, 'hôm qua đóng tiền điện');
  await expect(page.getByTestId('assistant-message')).toHaveCount(1);
  await expect(page.getByTestId('confirm-card')).toHaveCount(0);

  await sendMessage(page, '95k');

  await expect(page.getByTestId('confirm-card')).toContainText(/95\.000.*Hôm qua.*điện/);
});

test('a later sentence corrects the open card', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, 'ăn phở 45k');
  await expect(page.getByTestId('confirm-card')).toContainText('45.000 ₫');

  await sendMessage(page, 'nhầm, 54k');

  await expect(page.getByTestId('confirm-card')).toContainText('54.000 ₫');
  await saveCard(page);
  expect(await listAmounts(api)).toEqual([54_000]);
});

test('the offer switches on an inactive assistant, which answers the sentence', async ({
  page,
}) => {
  const { api } = await signIn(page, { assistantKeys: ['english', 'nutrition', 'info'] });
  await sendMessage(page, 'đổ xăng 70k');

  await page.getByRole('button', { name: 'Bật Ủn' }).click();
  await page.getByRole('button', { name: /Cho Két nghỉ/ }).click();

  await expect(page.getByTestId('confirm-card')).toContainText('70.000 ₫');
  const { assistantKeys } = await requireData(api.GET('/me'));
  expect([...assistantKeys].sort()).toEqual(['info', 'money', 'nutrition']);
});

test("a refused message shows the server's reason and returns to the composer", async ({
  page,
}) => {
  await signIn(page);
  await sendMessage(page, 'ăn sáng 0đ');
  await expect(page.getByText('Số tiền cần lớn hơn 0 ₫')).toBeVisible();

  await page.getByRole('button', { name: 'Sửa lại' }).click();

  await expect(page.getByTestId('composer-input')).toHaveValue('ăn sáng 0đ');
  await expect(page.getByTestId('user-message')).toHaveCount(0);
});

test('lost responses give one message, one card and one transaction', async ({ page }) => {
  const { api } = await signIn(page);
  const sends = await dropFirstResponse(page, '/messages');
  const saves = await dropFirstResponse(page, '/pending-records/save');

  await sendMessage(page, 'đổ xăng 70k');
  await saveCard(page);

  expect([sends.requestCount, saves.requestCount]).toEqual([2, 2]);
  await expect(page.getByTestId('user-message')).toHaveCount(1);
  expect(await listUserTexts(api)).toEqual(['đổ xăng 70k']);
  expect(await listAmounts(api)).toEqual([70_000]);
});

test('a message queued offline survives a relaunch and is sent on reconnect', async ({ page }) => {
  const { api } = await signIn(page);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await goOffline(page);
  await sendMessage(page, 'đổ xăng 70k');
  await expect(page.getByText(WAITING_TO_SEND)).toBeVisible();

  await page.reload();
  await expect(page.getByText(WAITING_TO_SEND)).toBeVisible();
  await goOnline(page);

  await expect(page.getByTestId('confirm-card')).toContainText('70.000 ₫');
  expect(await listUserTexts(api)).toEqual(['đổ xăng 70k']);
});

test('a message typed at 23:58 and delivered at 00:05 keeps its day', async ({ page }) => {
  await page.clock.setFixedTime('2026-01-27T23:58:00+07:00');
  await signIn(page);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await goOffline(page);
  await sendMessage(page, 'hôm nay đổ xăng 70k');
  await expect(page.getByText(WAITING_TO_SEND)).toBeVisible();

  await page.clock.setFixedTime('2026-01-28T00:05:00+07:00');
  await goOnline(page);

  await expect(page.getByTestId('confirm-card')).toContainText('Hôm qua, 27/01');
});

test('a card saved offline waits and is stored on reconnect', async ({ page }) => {
  const { api } = await signIn(page);
  await sendMessage(page, 'đổ xăng 70k');
  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await goOffline(page);

  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('saved-card')).toContainText('Có mạng sẽ tự lưu');
  await goOnline(page);

  await expect(page.getByTestId('saved-card')).toContainText(SAVED);
  expect(await listAmounts(api)).toEqual([70_000]);
});

test("one user's queued message never reaches the next user", async ({ page }) => {
  const firstAccount = await signIn(page);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await page.route(`${API_URL}/messages`, route => route.abort());
  await sendMessage(page, 'mua thuốc 200k');
  await expect(page.getByText(WAITING_TO_SEND)).toBeVisible();

  const nextAccount = await createAccount();
  await openApp(page, nextAccount);
  await page.unroute(`${API_URL}/messages`);
  await sendMessage(page, 'đổ xăng 70k');

  await expect(page.getByTestId('confirm-card')).toBeVisible();
  await expect(page.getByTestId('user-message')).toHaveText(['đổ xăng 70k']);
  expect(await listUserTexts(nextAccount.api)).toEqual(['đổ xăng 70k']);
  expect(await listUserTexts(firstAccount.api)).toEqual([]);
});

test('scrolling up loads older messages, and the jump button returns to the latest', async ({
  page,
}) => {
  const account = await createAccount();
  for (let amount = 11; amount <= 40; amount += 1) {
    const body = {
      id: crypto.randomUUID(),
      sentAt: new Date().toISOString(),
      text: `đổ xăng ${amount}k`,
    };
    await requireData(account.api.POST('/messages', { body }));
  }
  await openApp(page, account);

  await expect(async () => {
    await page.getByTestId('message-list').evaluate(list => list.scrollBy(0, 3_000));
    await expect(page.getByText('đổ xăng 11k')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await page.getByRole('button', { name: 'Xuống tin mới nhất' }).click();

  await expect(page.getByText('đổ xăng 40k')).toBeInViewport();
});
