import { Platform } from 'react-native';

import {
  type Billing,
  BillingError,
  type Offer,
  type PlanId,
  type Purchase,
  type PurchaseOptions,
  type PurchaseResult,
} from '../billing';
import { convertToBillingError } from './billingErrors';
import { appStore, playStore, type Store } from './billingStores';
import NativeBilling, { type NativePurchase } from './specs/NativeBilling';

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

function convertPurchase({ platform }: Store, { id, receipt }: NativePurchase): Purchase {
  return { platform, transactionId: id, receipt };
}

function selectPaidPurchases(store: Store, purchases: NativePurchase[]): Purchase[] {
  return purchases
    .filter(purchase => !purchase.isPending)
    .map(purchase => convertPurchase(store, purchase));
}

async function listOffers(store: Store): Promise<Offer[]> {
  const offers = await NativeBilling.listOffers(store.productIds);
  return PLAN_IDS.flatMap(planId => {
    const offer = offers.find(candidate => store.isPlanOffer(candidate, planId));
    if (!offer) {
      return [];
    }
    const { displayPrice, priceMicros, currencyCode } = offer;
    return { planId, priceText: displayPrice, priceMicros, currency: currencyCode };
  });
}

/** Throws if the purchase would charge the user twice or change another user's subscription. */
function validateOwnership(
  ownedPurchase: NativePurchase | undefined,
  { billingAccountId, replacedPlanId }: PurchaseOptions
): void {
  if (!replacedPlanId) {
    if (ownedPurchase) {
      throw new BillingError('already_owned', 'The store account already has a subscription.');
    }
    return;
  }
  const ownerAccountId = ownedPurchase?.accountId ?? billingAccountId;
  if (!ownedPurchase || ownerAccountId !== billingAccountId) {
    throw new BillingError(
      'not_allowed',
      `The store account has no ${replacedPlanId} subscription for billingAccountId.`
    );
  }
}

async function purchasePlan(
  store: Store,
  planId: PlanId,
  options: PurchaseOptions
): Promise<PurchaseResult> {
  const [offers, ownedPurchases] = await Promise.all([
    NativeBilling.listOffers(store.productIds),
    NativeBilling.listPurchases(),
  ]);
  if (ownedPurchases.some(purchase => purchase.isPending)) {
    return { status: 'pending' };
  }
  const [ownedPurchase] = ownedPurchases;
  validateOwnership(ownedPurchase, options);
  const offer = offers.find(candidate => store.isPlanOffer(candidate, planId));
  if (!offer) {
    throw new BillingError('offer_unavailable', `The store has no offer for planId ${planId}.`);
  }
  try {
    const purchase = await store.launchPurchase({
      planId,
      offer,
      accountId: options.billingAccountId,
      // Buying the active plan again resumes a cancelled subscription and replaces nothing.
      replacedPurchase: options.replacedPlanId === planId ? undefined : ownedPurchase,
    });
    return purchase && !purchase.isPending
      ? { status: 'purchased', purchase: convertPurchase(store, purchase) }
      : { status: 'pending' };
  } catch (error) {
    if (convertToBillingError(error).code === 'cancelled') {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

export function createPhoneBilling(): Billing {
  const store = Platform.OS === 'ios' ? appStore : playStore;
  let connection: Promise<void> | undefined;

  /** Concurrent callers share one attempt, because Play rejects a second one in progress. */
  function connectStore(): Promise<void> {
    connection ??= NativeBilling.connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function callStore<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
    try {
      await connectStore();
      return await operation();
    } catch (error) {
      throw convertToBillingError(error);
    }
  }

  async function listPaidPurchases(): Promise<Purchase[]> {
    return selectPaidPurchases(store, await NativeBilling.listPurchases());
  }

  return {
    platform: store.platform,
    getOffers: () => callStore(() => listOffers(store)),
    purchase: (planId, options) => callStore(() => purchasePlan(store, planId, options)),
    restore: () =>
      callStore(async () => {
        await store.syncPurchases?.();
        return listPaidPurchases();
      }),
    currentEntitlement: () => callStore(async () => (await listPaidPurchases())[0] ?? null),
    getUnfinishedPurchases: () =>
      callStore(async () => selectPaidPurchases(store, await store.listUnfinishedPurchases())),
    subscribeToPurchases: listener => {
      const subscription = NativeBilling.onPurchaseUpdated(purchase => {
        if (!purchase.isPending) {
          listener(convertPurchase(store, purchase));
        }
      });
      // The next call retries a failed connection, and `getUnfinishedPurchases` lists missed events.
      connectStore().catch(() => undefined);
      return () => subscription.remove();
    },
    finishTransaction: purchase => callStore(() => store.finishPurchase?.(purchase.transactionId)),
    openManagementPage: () => callStore(store.openManagementPage),
  };
}
