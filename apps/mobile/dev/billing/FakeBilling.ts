import {
  BillingError,
  type Billing,
  type BillingPlatform,
  type Offer,
  type PlanId,
  type Purchase,
  type PurchaseOptions,
  type PurchaseResult,
} from '../../src/native';
import type { StoreHost } from './storeHost';

const PURCHASE_DELAY_MS = 500;

const OFFERS: Offer[] = [
  { planId: 'monthly', priceText: '39.000\u00a0₫', priceMicros: 39_000_000_000, currency: 'VND' },
  { planId: 'yearly', priceText: '299.000\u00a0₫', priceMicros: 299_000_000_000, currency: 'VND' },
];

export type OffersMode = 'succeed' | 'fail' | 'pending';
export type PurchaseMode = 'succeed' | 'cancel' | 'fail' | 'pending';

export type StoreEvent =
  | 'approve'
  | 'renew'
  | 'cancel_renewal'
  | 'payment_problem'
  | 'hold'
  | 'pause'
  | 'expire'
  | 'refund'
  | 'upgrade'
  | 'downgrade';

/** The latest purchase of the device's store account. Like a real one, it persists after a sign-out. */
interface StoreAccount {
  receipt: string;
  isFinished: boolean;
}

interface StorePurchase {
  receipt: string;
  status: string;
}

/** A store whose purchases are kept by the dev server, which verifies their receipts. */
export class FakeBilling implements Billing {
  readonly platform: BillingPlatform;
  offersMode: OffersMode = 'succeed';
  nextPurchaseMode: PurchaseMode = 'succeed';
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  constructor(
    private readonly apiUrl: string,
    private readonly host: StoreHost
  ) {
    this.platform = host.platform;
  }

  readonly getOffers = (): Promise<Offer[]> =>
    new Promise((resolve, reject) => {
      if (this.offersMode === 'succeed') resolve(OFFERS);
      if (this.offersMode === 'fail') {
        reject(new BillingError('store_unreachable', 'offersMode is "fail"'));
      }
    });

  async purchase(planId: PlanId, options: PurchaseOptions): Promise<PurchaseResult> {
    const mode = this.nextPurchaseMode;
    this.nextPurchaseMode = 'succeed';
    await new Promise(resolve => setTimeout(resolve, PURCHASE_DELAY_MS));
    if (mode === 'cancel') return { status: 'cancelled' };
    if (mode === 'fail') throw new BillingError('store_unreachable', 'nextPurchaseMode is "fail"');

    const { receipt, status } = options.replacedPlanId
      ? await this.sendEvent(planId === 'yearly' ? 'upgrade' : 'downgrade')
      : await this.sendRequest('', {
          billingAccountId: options.billingAccountId,
          isPending: mode === 'pending',
          plan: planId,
          platform: this.platform,
        });
    await this.saveAccount({ receipt, isFinished: false });
    if (status === 'pending') return { status };
    return { status: 'purchased', purchase: this.buildPurchase(receipt) };
  }

  async restore(): Promise<Purchase[]> {
    const purchase = await this.currentEntitlement();
    return purchase ? [purchase] : [];
  }

  async currentEntitlement(): Promise<Purchase | null> {
    const account = await this.loadAccount();
    if (!account) return null;
    const { status } = await this.sendRequest(`/${account.receipt}`);
    return ['active', 'grace_period'].includes(status) ? this.buildPurchase(account.receipt) : null;
  }

  async getUnfinishedPurchases(): Promise<Purchase[]> {
    return (await this.loadAccount())?.isFinished === false ? this.restore() : [];
  }

  subscribeToPurchases(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async finishTransaction({ receipt }: Purchase): Promise<void> {
    if ((await this.loadAccount())?.receipt !== receipt) return;
    await this.saveAccount({ receipt, isFinished: true });
  }

  openManagementPage(): Promise<void> {
    return this.host.showManagementPage([
      { label: 'Cancel the renewal', run: () => this.simulateEvent('cancel_renewal') },
      { label: 'Pay and renew', run: () => this.simulateEvent('renew') },
    ]);
  }

  async simulateEvent(event: StoreEvent): Promise<void> {
    const { receipt } = await this.sendEvent(event);
    if (event !== 'approve' && event !== 'renew') return;
    for (const listener of this.listeners) listener(this.buildPurchase(receipt));
  }

  /** Replaces the store account with one that has no purchase. */
  resetAccount(): Promise<void> {
    return this.saveAccount(null);
  }

  private buildPurchase(receipt: string): Purchase {
    return { platform: this.platform, receipt, transactionId: receipt };
  }

  private async loadAccount(): Promise<StoreAccount | null> {
    return JSON.parse((await this.host.loadState()) ?? 'null') as StoreAccount | null;
  }

  private saveAccount(account: StoreAccount | null): Promise<void> {
    return this.host.saveState(JSON.stringify(account));
  }

  private async sendEvent(event: StoreEvent): Promise<StorePurchase> {
    const account = await this.loadAccount();
    if (!account) throw new BillingError('unknown', `Event "${event}" requires a purchase`);
    return this.sendRequest(`/${account.receipt}/events`, { event });
  }

  private async sendRequest(path: string, body?: object): Promise<StorePurchase> {
    const url = `${this.apiUrl}/dev/store/purchases${path}`;
    const options = body && {
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json' },
      method: 'POST',
    };
    const response = await fetch(url, options).catch(() => {
      throw new BillingError('store_unreachable', `No response from ${url}`);
    });
    if (!response.ok) throw new BillingError('unknown', `${url} returned ${response.status}`);
    return (await response.json()) as StorePurchase;
  }
}
