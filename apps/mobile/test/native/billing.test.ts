import { Linking, Platform } from 'react-native';

import { createPhoneBilling } from '../../src/native/phone/billing';
import { FakeNativeBilling } from '../support/FakeNativeBilling';

let mockNative: FakeNativeBilling;

jest.mock('../../src/native/phone/specs/NativeBilling', () => ({
  __esModule: true,
  get default() {
    return mockNative;
  },
}));

const ACCOUNT_ID = '6f1c2a9e-0b7d-4c55-9a31-8e2f4d7b6c10';
const OPTIONS = { billingAccountId: ACCOUNT_ID };
const MONTHLY_PRICE = { displayPrice: '49.000 ₫', priceMicros: 49e9, currencyCode: 'VND' };
const YEARLY_PRICE = { displayPrice: '399.000 ₫', priceMicros: 399e9, currencyCode: 'VND' };
const OFFERS = [
  { ...YEARLY_PRICE, productId: 'app.xomnho.premium.yearly' },
  { ...MONTHLY_PRICE, productId: 'app.xomnho.premium.monthly' },
  {
    ...YEARLY_PRICE,
    productId: 'premium',
    basePlanId: 'yearly',
    offerId: 'trial',
    offerToken: 'trial-token',
  },
  {
    ...YEARLY_PRICE,
    productId: 'premium',
    basePlanId: 'yearly',
    offerId: null,
    offerToken: 'yearly-token',
  },
  {
    ...MONTHLY_PRICE,
    productId: 'premium',
    basePlanId: 'monthly',
    offerId: null,
    offerToken: 'monthly-token',
  },
];
const PAID = { id: 'paid-id', receipt: 'paid-receipt', accountId: ACCOUNT_ID };
const PENDING = { id: 'pending-id', receipt: 'pending-receipt', isPending: true };

function createBilling(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNative = new FakeNativeBilling();
  mockNative.offers = OFFERS;
  return createPhoneBilling();
}

function createNativeError(code: string) {
  return Object.assign(new Error('Native failure'), { code });
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const expectedPurchase = { platform, transactionId: 'paid-id', receipt: 'paid-receipt' };
  let billing: ReturnType<typeof createBilling>;

  beforeEach(() => {
    billing = createBilling(platform);
  });

  test('lists one offer per plan, monthly first', async () => {
    expect(await billing.getOffers()).toEqual([
      { planId: 'monthly', priceText: '49.000 ₫', priceMicros: 49e9, currency: 'VND' },
      { planId: 'yearly', priceText: '399.000 ₫', priceMicros: 399e9, currency: 'VND' },
    ]);
  });

  test('omits and rejects a plan that the store does not sell', async () => {
    mockNative.offers = OFFERS.filter(offer => offer.priceMicros === 49e9);
    expect(await billing.getOffers()).toMatchObject([{ planId: 'monthly' }]);
    await expect(billing.purchase('yearly', OPTIONS)).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  test('returns the receipt of a paid purchase without finishing it', async () => {
    mockNative.purchase.mockResolvedValue(PAID);
    expect(await billing.purchase('monthly', OPTIONS)).toEqual({
      status: 'purchased',
      purchase: expectedPurchase,
    });
    expect(mockNative.finishPurchase).not.toHaveBeenCalled();
  });

  test('does not charge a store account that already has a subscription', async () => {
    mockNative.purchases = [PAID];
    await expect(billing.purchase('yearly', OPTIONS)).rejects.toMatchObject({
      code: 'already_owned',
    });
    expect(mockNative.purchase).not.toHaveBeenCalled();
  });

  test.each([
    ['no subscription', []],
    ["another user's subscription", [{ ...PAID, accountId: 'other-account' }]],
  ])('rejects a plan change when the store account has %s', async (_name, purchases) => {
    mockNative.purchases = purchases;
    await expect(
      billing.purchase('yearly', { ...OPTIONS, replacedPlanId: 'monthly' })
    ).rejects.toMatchObject({ code: 'not_allowed' });
    expect(mockNative.purchase).not.toHaveBeenCalled();
  });

  test('changes the plan of a subscription bought outside the app', async () => {
    mockNative.purchases = [{ ...PAID, accountId: null }];
    await billing.purchase('yearly', { ...OPTIONS, replacedPlanId: 'monthly' });
    expect(mockNative.purchase).toHaveBeenCalledTimes(1);
  });

  test('reads the current entitlement without a credentials prompt', async () => {
    mockNative.purchases = [PAID];
    expect(await billing.currentEntitlement()).toEqual(expectedPurchase);
    expect(mockNative.syncPurchases).not.toHaveBeenCalled();
  });

  test('delivers paid updates until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToPurchases(listener);
    mockNative.emitPurchase(PENDING);
    mockNative.emitPurchase(PAID);
    unsubscribe();
    mockNative.emitPurchase(PAID);
    expect(listener.mock.calls).toEqual([[expectedPurchase]]);
  });
});

describe('App Store', () => {
  test("buys the plan's product for the account", async () => {
    await createBilling('ios').purchase('yearly', OPTIONS);
    expect(mockNative.purchase).toHaveBeenCalledWith(
      'app.xomnho.premium.yearly',
      ACCOUNT_ID,
      null,
      null,
      null
    );
  });

  test('reports Ask to Buy as pending', async () => {
    const billing = createBilling('ios');
    mockNative.purchase.mockResolvedValue(null);
    expect(await billing.purchase('monthly', OPTIONS)).toEqual({ status: 'pending' });
  });

  test('restores purchases that synchronization adds', async () => {
    const billing = createBilling('ios');
    mockNative.syncPurchases.mockImplementation(async () => {
      mockNative.purchases = await Promise.resolve([PAID]);
    });
    expect(await billing.restore()).toMatchObject([{ receipt: 'paid-receipt' }]);
  });

  test('rejects a restore whose credentials prompt is dismissed', async () => {
    const billing = createBilling('ios');
    mockNative.syncPurchases.mockRejectedValue(createNativeError('userCancelled'));
    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('finishes an unfinished transaction by its id', async () => {
    const billing = createBilling('ios');
    mockNative.unfinishedPurchases = [PAID];
    await Promise.all((await billing.getUnfinishedPurchases()).map(billing.finishTransaction));
    expect(mockNative.finishPurchase.mock.calls).toEqual([['paid-id']]);
  });

  test('opens the management sheet', async () => {
    await createBilling('ios').openManagementPage();
    expect(mockNative.showManageSubscriptions).toHaveBeenCalledTimes(1);
  });
});

describe('Google Play', () => {
  test('buys the base plan and not its promotion', async () => {
    await createBilling('android').purchase('yearly', OPTIONS);
    expect(mockNative.purchase).toHaveBeenCalledWith(
      'premium',
      ACCOUNT_ID,
      'yearly-token',
      null,
      null
    );
  });

  test.each([
    ['monthly', 'yearly', ['yearly-token', 'paid-id', 'CHARGE_FULL_PRICE']],
    ['yearly', 'monthly', ['monthly-token', 'paid-id', 'WITHOUT_PRORATION']],
    ['monthly', 'monthly', ['monthly-token', null, null]],
  ] as const)('changes %s to %s with %j', async (replacedPlanId, planId, expectedArguments) => {
    const billing = createBilling('android');
    mockNative.purchases = [PAID];
    await billing.purchase(planId, { ...OPTIONS, replacedPlanId });
    expect(mockNative.purchase).toHaveBeenCalledWith('premium', ACCOUNT_ID, ...expectedArguments);
  });

  test('reports an unpaid purchase as pending', async () => {
    const billing = createBilling('android');
    mockNative.purchase.mockResolvedValue(PENDING);
    expect(await billing.purchase('monthly', OPTIONS)).toEqual({ status: 'pending' });
  });

  test('starts no second purchase while one is pending', async () => {
    const billing = createBilling('android');
    mockNative.purchases = [PENDING];
    expect(await billing.purchase('yearly', OPTIONS)).toEqual({ status: 'pending' });
    expect(mockNative.purchase).not.toHaveBeenCalled();
  });

  test('treats a pending purchase as no entitlement', async () => {
    const billing = createBilling('android');
    mockNative.purchases = [PENDING];
    expect(await billing.currentEntitlement()).toBeNull();
    expect(await billing.restore()).toEqual([]);
  });

  test('lists only paid, unacknowledged purchases as unfinished', async () => {
    const billing = createBilling('android');
    mockNative.purchases = [PENDING, { ...PAID, id: 'old-id', isAcknowledged: true }, PAID];
    expect(await billing.getUnfinishedPurchases()).toMatchObject([{ transactionId: 'paid-id' }]);
  });

  test('restores and finishes without calling an iOS method', async () => {
    const billing = createBilling('android');
    mockNative.purchases = [PAID];
    expect(
      await Promise.all((await billing.restore()).map(billing.finishTransaction))
    ).toHaveLength(1);
    expect(mockNative.syncPurchases).not.toHaveBeenCalled();
    expect(mockNative.finishPurchase).not.toHaveBeenCalled();
  });

  test("opens the subscription's page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await createBilling('android').openManagementPage();
    expect(openUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions?sku=premium&package=app.xomnho'
    );
  });
});

describe('connection', () => {
  test('concurrent calls share one attempt', async () => {
    const billing = createBilling('android');
    await Promise.all([billing.getOffers(), billing.currentEntitlement()]);
    expect(mockNative.connect).toHaveBeenCalledTimes(1);
  });

  test('subscribing connects, which starts the updates', () => {
    createBilling('ios').subscribeToPurchases(jest.fn());
    expect(mockNative.connect).toHaveBeenCalledTimes(1);
  });

  test('the next call retries a failed attempt', async () => {
    const billing = createBilling('android');
    mockNative.connect.mockRejectedValueOnce(createNativeError('2'));
    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store_unreachable' });
    expect(await billing.getOffers()).toHaveLength(2);
  });
});

describe('native errors', () => {
  test.each([
    ['ios', 'userCancelled'],
    ['android', '1'],
  ] as const)('%s code %s is a cancelled purchase', async (platform, nativeCode) => {
    const billing = createBilling(platform);
    mockNative.purchase.mockRejectedValue(createNativeError(nativeCode));
    expect(await billing.purchase('monthly', OPTIONS)).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['ios', 'networkError', 'store_unreachable'],
    ['ios', 'productUnavailable', 'offer_unavailable'],
    ['ios', 'purchaseNotAllowed', 'not_allowed'],
    ['ios', 'unknown', 'unknown'],
    ['android', '-2', 'not_allowed'],
    ['android', '-1', 'store_unreachable'],
    ['android', '3', 'not_allowed'],
    ['android', '4', 'offer_unavailable'],
    ['android', '5', 'unknown'],
    ['android', '7', 'already_owned'],
    ['android', '12', 'store_unreachable'],
  ] as const)('%s code %s becomes %s', async (platform, nativeCode, code) => {
    const billing = createBilling(platform);
    mockNative.purchase.mockRejectedValue(createNativeError(nativeCode));
    await expect(billing.purchase('monthly', OPTIONS)).rejects.toMatchObject({
      name: 'BillingError',
      code,
    });
  });
});
