import { BillingError } from '../../src/native';
import { getFailureOutcome, purchasePlan, restorePurchases } from '../../src/subscription/checkout';
import { PURCHASE } from '../support/billing';
import { buildErrorResponse } from '../support/FakeServer';
import {
  buildSubscription,
  buildVerifyResponse,
  launchBillingSession,
  premiumUser,
  SUBSCRIPTION_ROUTE,
  VERIFY_ROUTE,
} from './support';

const buildConflictResponse = () => buildErrorResponse(409, 'purchase_owned_by_another_account');

test("a purchase carries the user's billing account id", async () => {
  const { billing, session } = await launchBillingSession();

  expect(await purchasePlan(session, 'monthly')).toBe('entitled');
  expect(billing.purchase).toHaveBeenCalledWith('monthly', {
    billingAccountId: '7a0c5c1e-51a4-4a0e-9a54-0c2f6f1d2b10',
  });
});

test.each(['pending', 'cancelled'] as const)('a %s purchase sends no receipt', async status => {
  const { billing, server, session } = await launchBillingSession();
  billing.purchase.mockResolvedValue({ status });

  expect(await purchasePlan(session, 'monthly')).toBe(status);
  expect(server.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('the payment sheet does not open while the server is unreachable', async () => {
  const { billing, server, session } = await launchBillingSession();
  server.setHandler('GET /me', () => buildErrorResponse(503, 'unavailable'));

  expect(await purchasePlan(session, 'monthly').catch(getFailureOutcome)).toBe('serverUnreachable');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a user who bought on another device is not charged again', async () => {
  const { billing, session } = await launchBillingSession(premiumUser);

  expect(await purchasePlan(session, 'monthly')).toBe('entitled');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("the store account's active purchase is verified instead of bought again", async () => {
  const { billing, session } = await launchBillingSession();
  billing.currentEntitlement.mockResolvedValue(PURCHASE);

  expect(await purchasePlan(session, 'yearly')).toBe('entitled');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("a store account with another user's subscription is not charged", async () => {
  const { billing, server, session } = await launchBillingSession();
  billing.currentEntitlement.mockResolvedValue(PURCHASE);
  server.setHandler(VERIFY_ROUTE, buildConflictResponse);

  expect(await purchasePlan(session, 'yearly')).toBe('ownedByAnotherAccount');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test.each([
  ['paused', 'android'],
  ['billing_retry', 'android'],
  ['pending', 'android'],
  ['billing_retry', 'ios'],
] as const)('a %s plan on %s prevents a purchase on iOS', async (status, platform) => {
  const { billing, server, session } = await launchBillingSession();
  server.setResponse(
    SUBSCRIPTION_ROUTE,
    buildSubscription({ platform, status, suspendedPlatforms: [platform] })
  );

  expect(await purchasePlan(session, 'yearly')).toBe('suspended');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("a pending purchase in the device's store does not prevent a purchase", async () => {
  const { server, session } = await launchBillingSession();
  server.setResponse(
    SUBSCRIPTION_ROUTE,
    buildSubscription({ status: 'pending', suspendedPlatforms: ['ios'] })
  );

  expect(await purchasePlan(session, 'yearly')).toBe('entitled');
});

test('a suspended plan in the other store does not prevent a plan change', async () => {
  const { billing, server, session } = await launchBillingSession(premiumUser);
  billing.currentEntitlement.mockResolvedValue(PURCHASE);
  server.setResponse(SUBSCRIPTION_ROUTE, buildSubscription({ suspendedPlatforms: ['android'] }));

  expect(await purchasePlan(session, 'yearly', { replacedPlanId: 'monthly' })).toBe('planChanged');
});

test('an expired transaction that the store returns is finished without success', async () => {
  const { billing, server, session } = await launchBillingSession();
  server.setHandler(VERIFY_ROUTE, () => buildVerifyResponse('expired'));

  expect(await purchasePlan(session, 'monthly')).toBe('notEntitled');
  expect(billing.finishTransaction).toHaveBeenCalledWith(PURCHASE);
});

test('an already owned subscription is restored', async () => {
  const { billing, session } = await launchBillingSession();
  billing.purchase.mockRejectedValue(new BillingError('already_owned', 'response code 7'));
  billing.restore.mockResolvedValue([PURCHASE]);

  expect(await purchasePlan(session, 'monthly')).toBe('entitled');
});

test('a plan change names the replaced plan', async () => {
  const { billing, session } = await launchBillingSession(premiumUser);
  billing.currentEntitlement.mockResolvedValue(PURCHASE);

  expect(await purchasePlan(session, 'yearly', { replacedPlanId: 'monthly' })).toBe('planChanged');
  expect(billing.purchase.mock.lastCall?.[1].replacedPlanId).toBe('monthly');
});

test('a plan change from a different store account is refused before payment', async () => {
  const { billing, session } = await launchBillingSession(premiumUser);

  expect(await purchasePlan(session, 'yearly', { replacedPlanId: 'monthly' })).toBe(
    'differentStoreAccount'
  );
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('restoring only an expired purchase finds nothing', async () => {
  const { billing, server, session } = await launchBillingSession();
  billing.restore.mockResolvedValue([PURCHASE]);
  server.setHandler(VERIFY_ROUTE, () => buildVerifyResponse('expired'));

  expect(await restorePurchases(session)).toBe('nothingToRestore');
});

test("restoring another user's purchase reports its ownership", async () => {
  const { billing, server, session } = await launchBillingSession();
  billing.restore.mockResolvedValue([PURCHASE]);
  server.setHandler(VERIFY_ROUTE, buildConflictResponse);

  expect(await restorePurchases(session)).toBe('ownedByAnotherAccount');
});
