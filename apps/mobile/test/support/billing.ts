import type { Billing, Offer, Purchase } from '../../src/native';

const OFFERS: Offer[] = [
  { planId: 'monthly', priceText: '39.000 ₫', priceMicros: 39_000_000_000, currency: 'VND' },
  { planId: 'yearly', priceText: '299.000 ₫', priceMicros: 299_000_000_000, currency: 'VND' },
];

export const PURCHASE: Purchase = { platform: 'ios', transactionId: '1001', receipt: 'receipt-1' };

type Mock<Name extends Exclude<keyof Billing, 'platform'>> = jest.MockedFunction<Billing[Name]>;

export function createTestBilling() {
  const listeners = new Set<(purchase: Purchase) => void>();
  return {
    platform: 'ios' as const,
    getOffers: jest.fn().mockResolvedValue(OFFERS) as Mock<'getOffers'>,
    purchase: jest
      .fn()
      .mockResolvedValue({ status: 'purchased', purchase: PURCHASE }) as Mock<'purchase'>,
    restore: jest.fn().mockResolvedValue([]) as Mock<'restore'>,
    currentEntitlement: jest.fn().mockResolvedValue(null) as Mock<'currentEntitlement'>,
    getUnfinishedPurchases: jest.fn().mockResolvedValue([]) as Mock<'getUnfinishedPurchases'>,
    finishTransaction: jest.fn().mockResolvedValue(undefined) as Mock<'finishTransaction'>,
    openManagementPage: jest.fn().mockResolvedValue(undefined) as Mock<'openManagementPage'>,
    subscribeToPurchases(listener: (purchase: Purchase) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitPurchase: (purchase: Purchase) => listeners.forEach(listener => listener(purchase)),
  };
}
