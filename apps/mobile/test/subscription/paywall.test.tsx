import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { i18n } from '../../src/i18n';
import { createTransactionOperation } from '../../src/money/transactions/writes';
import { BillingError } from '../../src/native';
import { buildErrorResponse } from '../support/FakeServer';
import { renderApp } from '../support/renderApp';
import { launchSession } from '../support/session';
import {
  buildSubscription,
  buildVerifyResponse,
  createBillingServices,
  premiumUser,
  SUBSCRIPTION_ROUTE,
  VERIFY_ROUTE,
} from './support';

const UNSENT_TRANSACTION = {
  id: 'transaction-1',
  amount: 45_000,
  direction: 'out',
  category: 'food',
  note: 'phở',
  occurredOn: '2027-01-10',
} as const;

async function pressPlanCard({ services }: ReturnType<typeof createBillingServices>) {
  renderApp(services);
  fireEvent.press(await screen.findByTestId('tab-settings'));
  fireEvent.press(await screen.findByTestId('plan-card'));
}

test('a double tap opens one payment sheet', async () => {
  const device = createBillingServices();
  device.services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await pressPlanCard(device);
  const button = await screen.findByTestId('purchase-button');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Bạn đã hủy');
  expect(device.services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('offers that failed to load appear after a retry', async () => {
  const device = createBillingServices();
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
  const device = createBillingServices();
  device.server.setHandler(VERIFY_ROUTE, () => buildErrorResponse(503, 'store_unavailable'));
  await pressPlanCard(device);

  fireEvent.press(await screen.findByTestId('purchase-button'));

  await screen.findByText('Kiểm tra lại');
  expect(screen.queryByTestId('purchase-button')).toBeNull();
});

test('a subscription from the other store offers no plan change', async () => {
  const device = createBillingServices(premiumUser);
  device.server.setResponse(SUBSCRIPTION_ROUTE, buildSubscription({ platform: 'android' }));

  await pressPlanCard(device);

  await screen.findByText('Quản lý trong Google Play');
  expect(screen.queryByText('Đổi sang gói tháng')).toBeNull();
});

async function openPaywallWithPausedPlan() {
  const device = createBillingServices();
  device.server.setResponse(
    SUBSCRIPTION_ROUTE,
    buildSubscription({ platform: 'android', status: 'paused', suspendedPlatforms: ['android'] })
  );
  await pressPlanCard(device);
  await screen.findByText('Bạn đã có một gói đang tạm ngưng');
  return device.services.billing;
}

test('a user who is warned of a suspended plan can still buy a new one', async () => {
  const billing = await openPaywallWithPausedPlan();

  fireEvent.press(screen.getByText('Vẫn mua gói mới'));
  fireEvent.press(await screen.findByTestId('purchase-button'));

  await waitFor(() => expect(billing.purchase).toHaveBeenCalledTimes(1));
});

test('the outcome of a restore is shown beside the warning of a suspended plan', async () => {
  const billing = await openPaywallWithPausedPlan();
  billing.restore.mockResolvedValue([]);

  fireEvent.press(screen.getAllByText(i18n.t('subscription.restore')).at(-1)!);

  const expectedTitle = i18n.t('subscription.outcomes.nothingToRestore.title');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a plan that is paused in the other store is managed there instead of bought again', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openPaywallWithPausedPlan();

  fireEvent.press(await screen.findByText('Quản lý trong Google Play'));

  expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  expect(screen.queryByTestId('purchase-button')).toBeNull();
});

test('an unsent transaction that the limit refused is saved with one tap after an upgrade', async () => {
  const { server, services } = createBillingServices();
  const usage = { transactionCount: 1000, transactionLimit: 1000, photosToday: 0, photoLimit: 1 };
  server.setResponse('GET /me/usage', usage);
  server.setHandler('POST /transactions', () =>
    buildErrorResponse(402, 'transaction_limit_reached')
  );
  server.setHandler(VERIFY_ROUTE, () => {
    server.setResponse('GET /me/usage', { ...usage, transactionLimit: null });
    server.setResponse('POST /transactions', UNSENT_TRANSACTION, 201);
    return buildVerifyResponse();
  });
  const { session } = await launchSession(services);
  session.close();
  await session.outbox.enqueue(createTransactionOperation, UNSENT_TRANSACTION);
  renderApp(services);
  fireEvent.press(await screen.findByTestId('tab-money'));

  fireEvent.press(await screen.findByRole('button', { name: i18n.t('subscription.viewPremium') }));
  fireEvent.press(await screen.findByTestId('purchase-button'));
  fireEvent.press(await screen.findByText(i18n.t('subscription.activated.continue')));
  const message = await screen.findByText(i18n.t('subscription.limit.readyToSave'));
  fireEvent.press(screen.getAllByRole('button', { name: i18n.t('common.retry') })[0]!);

  await waitFor(() => expect(message).not.toBeOnTheScreen());
  expect(server.listRequests('POST /transactions').map(({ body }) => body)).toEqual([
    UNSENT_TRANSACTION,
    UNSENT_TRANSACTION,
  ]);
});
