import { fireEvent, screen } from '@testing-library/react-native';

import { BillingError } from '../../src/native';
import { buildErrorResponse } from '../support/FakeServer';
import { renderApp } from '../support/renderApp';
import { buildUser, createTestServices } from '../support/services';
import { buildSubscription, premiumUser, VERIFY_ROUTE } from './support';

// The first launch also transforms the modules that React Native loads lazily.
const LAUNCH_TIMEOUT_MS = 45_000;

async function pressPlanCard({ services }: ReturnType<typeof createTestServices>) {
  renderApp(services);
  fireEvent.press(await screen.findByTestId('tab-settings', {}, { timeout: LAUNCH_TIMEOUT_MS }));
  fireEvent.press(await screen.findByTestId('plan-card'));
}

test('a double tap opens one payment sheet', async () => {
  const device = createTestServices(buildUser());
  device.services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await pressPlanCard(device);
  const button = await screen.findByTestId('purchase-button');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Bạn đã hủy');
  expect(device.services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('offers that failed to load appear after a retry', async () => {
  const device = createTestServices();
  const { getOffers } = device.services.billing;
  const offers = await getOffers();
  getOffers.mockRejectedValue(new BillingError('store_unreachable', 'timeout'));
  await pressPlanCard(device);
  await screen.findByText('Chưa kết nối được cửa hàng');
  getOffers.mockResolvedValue(offers);

  fireEvent.press(screen.getByRole('button', { name: 'Thử lại' }));

  expect(await screen.findByText('Đăng ký · 299.000 ₫/năm')).toBeOnTheScreen();
});

test('an unverified purchase removes the purchase button', async () => {
  const device = createTestServices();
  device.server.setHandler(VERIFY_ROUTE, () => buildErrorResponse(503, 'store_unavailable'));
  await pressPlanCard(device);

  fireEvent.press(await screen.findByTestId('purchase-button'));

  await screen.findByText('Kiểm tra lại');
  expect(screen.queryByTestId('purchase-button')).toBeNull();
});

test('a subscription from the other store offers no plan change', async () => {
  const device = createTestServices(premiumUser);
  device.server.setResponse('GET /subscription', buildSubscription({ platform: 'android' }));

  await pressPlanCard(device);

  await screen.findByText('Quản lý trong Google Play');
  expect(screen.queryByText('Đổi sang gói tháng')).toBeNull();
});
