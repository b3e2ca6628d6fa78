import type { Page } from '@playwright/test';

import { type Account, API_URL, expect, goOffline, sendMessage, signIn, t, test } from './support';
import { getButton, openAssistantScreen } from './support/assistants';

// The market cache is shared by all users, so an outage must not overlap another test.
test.describe.configure({ mode: 'default' });

async function setRatesOutage(page: Page, { tokens }: Account, isFailing: boolean) {
  await page.request.post(`${API_URL}/dev/market-outage`, {
    data: { kind: 'fx', isFailing },
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
    failOnStatusCode: true,
  });
}

test('acceptance check 11: when the rates fetch fails, the card shows the cached value, its time and a label', async ({
  page,
}) => {
  const account = await signIn(page, { assistantKeys: ['info'] });
  await setRatesOutage(page, account, false);
  await openAssistantScreen(page, 'info');
  const ratesCard = page.getByTestId('fx-card');
  const updateText = await ratesCard.getByText(/^Cập nhật \d\d:\d\d$/).innerText();

  try {
    await setRatesOutage(page, account, true);
    await page.getByRole('button', { name: t('info.refresh') }).click();

    await expect(ratesCard).toContainText(updateText.replace('Cập nhật', 'Có thể đã cũ ·'));
    await expect(ratesCard.getByLabel('USD: mua 26.150, bán 26.450')).toBeVisible();
    await expect(page.getByTestId('gold-card')).toContainText('Cập nhật');
  } finally {
    await setRatesOutage(page, account, false);
  }
});

test('the chosen city and every card are still there after an offline restart', async ({
  page,
}) => {
  await signIn(page, { assistantKeys: ['info'] });
  await openAssistantScreen(page, 'info');
  await page.getByRole('button', { name: 'Đổi nơi xem thời tiết' }).click();
  await page.getByPlaceholder(t('info.weather.searchCity')).fill('da lat');
  await page.getByRole('radio', { name: 'Đà Lạt' }).click();
  await expect(page.getByTestId('weather-card')).toContainText(/Đà Lạt.*Cập nhật/);
  await expect(page.getByTestId('digest-item')).toHaveCount(8);

  await goOffline(page);
  await page.reload();
  await openAssistantScreen(page, 'info');

  await expect(page.getByTestId('weather-card')).toContainText(/Đà Lạt.*\d+°/);
  await expect(page.getByTestId('gold-card')).toContainText('158.500.000');
  await expect(page.getByTestId('fx-card')).toContainText('26.150');
  await expect(page.getByTestId('digest-item')).toHaveCount(8);
});

test('the digest leaves out a topic that the user turns off', async ({ page }) => {
  await signIn(page, { assistantKeys: ['info'] });
  await openAssistantScreen(page, 'info');
  const digestCard = page.getByTestId('digest-card');
  await expect(digestCard).toContainText('Giải chạy ven biển');

  await page.getByRole('button', { name: t('info.digest.chooseTopics') }).click();
  await page.getByRole('checkbox', { name: 'Thể thao' }).click();

  await expect(digestCard).toContainText('Cà phê đặc sản');
  await expect(digestCard).not.toContainText('Giải chạy ven biển');
});

test('questions in the chat are answered with cards', async ({ page }) => {
  await signIn(page, { assistantKeys: ['info'] });

  await sendMessage(page, '100 đô là bao nhiêu tiền Việt');
  await expect(page.getByTestId('fx-card')).toContainText('≈ 2.615.000 ₫');
  await expect(page.getByText(t('info.market.disclaimer'))).toBeVisible();

  await sendMessage(page, 'giá vàng hôm nay');
  await expect(page.getByTestId('gold-card')).toContainText('160.500.000');

  await sendMessage(page, 'mai Đà Lạt có mưa không');
  await expect(page.getByTestId('weather-answer')).toContainText(/Đà Lạt.*Ngày mai/);

  await sendMessage(page, 'điểm tin');
  await expect(page.getByTestId('digest-answer').getByRole('link')).toHaveCount(3);
});

test('the digest in the chat opens with every item and its summary', async ({ page }) => {
  await signIn(page, { assistantKeys: ['info'] });
  await sendMessage(page, 'điểm tin');

  await getButton(page, t('info.digest.openAll')).click();

  const items = page.getByRole('dialog').getByTestId('digest-item');
  await expect(items).toHaveCount(8);
  await expect(items.first()).toContainText('Xe buýt điện');
});

test('the default city of a forecast can be changed from the chat', async ({ page }) => {
  await signIn(page, { assistantKeys: ['info'] });
  await sendMessage(page, 'thời tiết hôm nay');

  await getButton(page, t('info.weather.chooseOtherCity')).click();
  await page.getByRole('radio', { name: 'Hà Nội' }).click();

  await expect(page.getByTestId('weather-answer').getByRole('heading')).toHaveText('Hà Nội');
});
