import { Linking } from 'react-native';

import type { BillingPlatform, PlanId } from '../billing';
import NativeBilling, { type NativeOffer, type NativePurchase } from './specs/NativeBilling';

// These identifiers must equal the store listings and the server's subscription settings.
const APPLE_PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.xomnho.premium.monthly',
  yearly: 'app.xomnho.premium.yearly',
};
const GOOGLE_PRODUCT_ID = 'premium';
const GOOGLE_PACKAGE_NAME = 'app.xomnho';

/** Play accepts only these two modes between base plans of one product. */
const REPLACEMENT_MODES_BY_NEW_PLAN: Record<PlanId, string> = {
  // Charges the new price at the next renewal.
  monthly: 'WITHOUT_PRORATION',
  // Charges now and carries the remaining time over.
  yearly: 'CHARGE_FULL_PRICE',
};

interface PurchaseRequest {
  planId: PlanId;
  offer: NativeOffer;
  accountId: string;
  replacedPurchase?: NativePurchase;
}

/** The behavior that differs between the App Store and Google Play. */
export interface Store {
  platform: BillingPlatform;
  productIds: string[];
  isPlanOffer: (offer: NativeOffer, planId: PlanId) => boolean;
  launchPurchase: (request: PurchaseRequest) => Promise<NativePurchase | null>;
  listUnfinishedPurchases: () => Promise<NativePurchase[]>;
  finishPurchase?: (purchaseId: string) => Promise<void>;
  syncPurchases?: () => Promise<void>;
  openManagementPage: () => Promise<void>;
}

export const appStore: Store = {
  platform: 'ios',
  productIds: Object.values(APPLE_PRODUCT_IDS),
  isPlanOffer: (offer, planId) => offer.productId === APPLE_PRODUCT_IDS[planId],
  // The App Store replaces the other product of the subscription group by itself.
  launchPurchase: ({ offer, accountId }) =>
    NativeBilling.purchase(offer.productId, accountId, null, null, null),
  listUnfinishedPurchases: () => NativeBilling.listUnfinishedPurchases(),
  finishPurchase: purchaseId => NativeBilling.finishPurchase(purchaseId),
  syncPurchases: () => NativeBilling.syncPurchases(),
  openManagementPage: () => NativeBilling.showManageSubscriptions(),
};

/** Has no `finishPurchase`: the server acknowledges a purchase once it has stored it. */
export const playStore: Store = {
  platform: 'android',
  productIds: [GOOGLE_PRODUCT_ID],
  // Promotions are skipped because the paywall states only the base plan's terms.
  isPlanOffer: (offer, planId) => offer.basePlanId === planId && !offer.offerId,
  launchPurchase: ({ planId, offer, accountId, replacedPurchase }) =>
    NativeBilling.purchase(
      offer.productId,
      accountId,
      offer.offerToken ?? null,
      replacedPurchase?.id ?? null,
      replacedPurchase ? REPLACEMENT_MODES_BY_NEW_PLAN[planId] : null
    ),
  listUnfinishedPurchases: async () =>
    (await NativeBilling.listPurchases()).filter(purchase => !purchase.isAcknowledged),
  openManagementPage: async () => {
    await Linking.openURL(
      `https://play.google.com/store/account/subscriptions?sku=${GOOGLE_PRODUCT_ID}&package=${GOOGLE_PACKAGE_NAME}`
    );
  },
};
