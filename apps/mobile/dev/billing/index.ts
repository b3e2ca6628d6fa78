import type { Billing } from '../../src/native';
import { FakeBilling, type OffersMode, type PurchaseMode, type StoreEvent } from './FakeBilling';
import type { StoreHost } from './storeHost';

const OFFERS_MODE_LABELS: [OffersMode, string][] = [
  ['fail', 'Fail offer requests'],
  ['pending', 'Leave offer requests pending'],
  ['succeed', 'Answer offer requests'],
];

const PURCHASE_MODE_LABELS: [PurchaseMode, string][] = [
  ['cancel', 'Cancel the next purchase'],
  ['fail', 'Fail the next purchase'],
  ['pending', 'Leave the next purchase pending'],
];

const EVENT_LABELS: [StoreEvent, string][] = [
  ['approve', 'Approve'],
  ['renew', 'Renew'],
  ['payment_problem', 'Start the grace period'],
  ['hold', 'Put on hold'],
  ['pause', 'Pause'],
  ['expire', 'Expire'],
  ['refund', 'Refund'],
];

export function createDevBilling(apiUrl: string, host: StoreHost): Billing {
  const billing = new FakeBilling(apiUrl, host);
  host.registerCommands([
    ...OFFERS_MODE_LABELS.map(([mode, label]) => ({
      label,
      run: () => void (billing.offersMode = mode),
    })),
    ...PURCHASE_MODE_LABELS.map(([mode, label]) => ({
      label,
      run: () => void (billing.nextPurchaseMode = mode),
    })),
    ...EVENT_LABELS.map(([event, label]) => ({ label, run: () => billing.simulateEvent(event) })),
    { label: 'Use a new store account', run: () => billing.resetAccount() },
  ]);
  return billing;
}
