import { i18n } from '../../src/i18n';
import type { Offer } from '../../src/native';
import { describeRenewal, findPaymentProblem } from '../../src/subscription/plan/describePlan';
import {
  computeYearlySavingPercent,
  formatMonthlyEquivalent,
} from '../../src/subscription/pricing';
import { buildSubscription } from './support';

function buildOffer(planId: Offer['planId'], price: number, currency = 'VND'): Offer {
  return { currency, planId, priceMicros: Math.round(price * 1e6), priceText: String(price) };
}

test.each([
  [39_000, 299_000, 36],
  [10_000, 60_100, 49],
  [10_000, 120_000, null],
  [10_000, 130_000, null],
])('%d a month and %d a year save %s percent', (monthlyPrice, yearlyPrice, expected) => {
  const offers = [buildOffer('monthly', monthlyPrice), buildOffer('yearly', yearlyPrice)];

  expect(computeYearlySavingPercent(offers)).toBe(expected);
});

test('a single offer has no saving', () => {
  expect(computeYearlySavingPercent([buildOffer('yearly', 299_000)])).toBeNull();
});

test.each([
  [299_000, 'VND', '24.900\u00a0₫'],
  [29.99, 'USD', '2,50 USD'],
])('%d %s a year is about %s a month', (price, currency, expected) => {
  expect(formatMonthlyEquivalent(buildOffer('yearly', price, currency))).toBe(expected);
});

test.each([
  [{}, 'Gia hạn ngày 28/01/2028'],
  [{ willRenew: false }, 'Dùng đến 28/01/2028, không gia hạn'],
  [{ nextPlan: 'monthly' }, 'Chuyển sang gói tháng ngày 28/01/2028'],
  [{ status: 'grace_period' }, 'Dùng đến 13/02/2028'],
] as const)('a subscription with %j reads "%s"', (overrides, expected) => {
  const subscription = buildSubscription(overrides);

  expect(describeRenewal(subscription, '2028-02-13T05:00:00Z', i18n.t)).toBe(expected);
});

test.each([
  [{}, null],
  [
    { status: 'grace_period', hasPaymentProblem: true },
    { kind: 'gracePeriod', platform: 'ios' },
  ],
  [
    { status: 'billing_retry', hasPaymentProblem: true },
    { kind: 'suspended', platform: 'ios' },
  ],
  [
    { status: 'paused', platform: 'android' },
    { kind: 'paused', platform: 'android' },
  ],
] as const)('a subscription with %j has the problem %j', (overrides, expected) => {
  expect(findPaymentProblem(buildSubscription(overrides))).toEqual(expected);
});

test('a subscriber is warned of a suspended plan in the other store', () => {
  const subscription = buildSubscription({ suspendedPlatforms: ['android'] });

  expect(findPaymentProblem(subscription)).toEqual({ kind: 'secondPlan', platform: 'android' });
});

test("the monthly equivalent groups digits as the store's price does", () => {
  const offer = { planId: 'yearly', priceMicros: 299_000_000_000, currency: 'VND' } as const;

  expect(formatMonthlyEquivalent({ ...offer, priceText: '₫299,000' })).toBe('24,900\u00a0₫');
});
