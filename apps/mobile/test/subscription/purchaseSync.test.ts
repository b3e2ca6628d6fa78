import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { BillingError } from '../../src/native';
import type { Session } from '../../src/session';
import { startPurchaseSync } from '../../src/subscription/purchaseSync';
import {
  getPurchaseVerifier,
  unverifiedPurchasesValue,
} from '../../src/subscription/purchaseVerifier';
import { PURCHASE } from '../support/billing';
import { buildErrorResponse } from '../support/FakeServer';
import { buildUser } from '../support/services';
import { launchSession } from '../support/session';
import { buildVerifyResponse, launchBillingSession, VERIFY_ROUTE } from './support';

let stopSync: (() => void) | undefined;

afterEach(() => stopSync?.());

function waitForPremium({ queryClient }: Session) {
  return waitFor(() => expect(queryClient.getQueryData(['me'])).toMatchObject({ tier: 'premium' }));
}

test.each([
  ['a dropped connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['503', () => buildErrorResponse(503, 'store_unavailable')],
  ['429', () => buildErrorResponse(429, 'throttled')],
  ["a proxy's 400", () => new Response('Bad Request', { status: 400 })],
  ['a pending status', () => buildVerifyResponse('pending')],
])('%s keeps the receipt and leaves the transaction unfinished', async (_name, handler) => {
  const { billing, server, session } = await launchBillingSession();
  server.setHandler(VERIFY_ROUTE, handler);

  await getPurchaseVerifier(session).verifyPurchase(PURCHASE);

  expect(session.values.get(unverifiedPurchasesValue)).toEqual([PURCHASE]);
  expect(billing.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['200', () => buildVerifyResponse()],
  ['400', () => buildErrorResponse(400, 'invalid_receipt')],
  ['409', () => buildErrorResponse(409, 'purchase_owned_by_another_account')],
])('%s finishes the transaction and removes the receipt', async (_name, handler) => {
  const { billing, server, session } = await launchBillingSession();
  server.setHandler(VERIFY_ROUTE, handler);

  await getPurchaseVerifier(session).verifyPurchase(PURCHASE);

  expect(session.values.get(unverifiedPurchasesValue)).toEqual([]);
  expect(billing.finishTransaction).toHaveBeenCalledWith(PURCHASE);
});

test('twenty concurrent deliveries of one transaction send one request', async () => {
  const { server, session } = await launchBillingSession();
  const { verifyPurchase } = getPurchaseVerifier(session);

  await Promise.all(Array.from({ length: 20 }, () => verifyPurchase(PURCHASE)));

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a stored receipt is sent after a relaunch, even if the store is unreachable', async () => {
  const { billing, server, services, session } = await launchBillingSession();
  server.setHandler(VERIFY_ROUTE, () => buildErrorResponse(503, 'store_unavailable'));
  await getPurchaseVerifier(session).verifyPurchase(PURCHASE);
  session.close();
  server.setHandler(VERIFY_ROUTE, () => buildVerifyResponse());
  billing.getUnfinishedPurchases.mockRejectedValue(new BillingError('store_unreachable', ''));

  const relaunch = await launchSession(services);
  stopSync = startPurchaseSync(relaunch.session);

  await waitForPremium(relaunch.session);
});

test("the store's unfinished purchase is sent at launch", async () => {
  const { billing, session } = await launchBillingSession();
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  stopSync = startPurchaseSync(session);

  await waitForPremium(session);
});

test('a purchase paid in the background is sent on foreground', async () => {
  const { billing, session } = await launchBillingSession();
  stopSync = startPurchaseSync(session);
  focusManager.setFocused(false);
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  focusManager.setFocused(true);

  await waitForPremium(session);
});

test('a purchase that arrives outside a checkout is sent', async () => {
  const { billing, session } = await launchBillingSession();
  stopSync = startPurchaseSync(session);

  billing.emitPurchase(PURCHASE);

  await waitForPremium(session);
});

test("a free user's active purchase is sent at launch, although it is finished", async () => {
  const { billing, session } = await launchBillingSession();
  billing.currentEntitlement.mockResolvedValue(PURCHASE);

  stopSync = startPurchaseSync(session);

  await waitForPremium(session);
});

test.each([
  ['2020-01-01T00:00:00Z', 1],
  ['2120-01-01T00:00:00Z', 0],
])('recovery with premiumUntil %s sends %i receipts', async (premiumUntil, expectedCount) => {
  const { billing, server, session } = await launchBillingSession();
  session.queryClient.setQueryData(['me'], buildUser({ premiumUntil, tier: 'premium' }));
  billing.currentEntitlement.mockResolvedValue(PURCHASE);

  await getPurchaseVerifier(session).recoverEntitlement();

  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(expectedCount);
});

test('a failed recovery stores no receipt', async () => {
  const { billing, server, session } = await launchBillingSession();
  server.setHandler(VERIFY_ROUTE, () => buildErrorResponse(503, 'store_unavailable'));
  billing.currentEntitlement.mockResolvedValue(PURCHASE);

  await getPurchaseVerifier(session).recoverEntitlement();

  expect(session.values.get(unverifiedPurchasesValue)).toEqual([]);
});
