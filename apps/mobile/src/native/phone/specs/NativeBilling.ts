import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeOffer = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
  currencyCode: string;
  /** Android only. */
  basePlanId?: string;
  /** Android only; null for a base plan without a promotion. */
  offerId?: string | null;
  /** Android only. */
  offerToken?: string;
};

export type NativePurchase = {
  /** The StoreKit transaction id or the Play purchase token. */
  id: string;
  /** The signed StoreKit transaction or the Play purchase token. */
  receipt: string;
  /** The `accountId` passed to `purchase`; absent for a purchase made outside the app. */
  accountId?: string | null;
  /** Android only: the payment has not completed. */
  isPending?: boolean;
  /** Android only. */
  isAcknowledged?: boolean;
};

/**
 * A rejection's `code` is a Play `BillingResponseCode` in decimal on Android, and a value of
 * `getErrorCode` in StoreKitBilling.swift on iOS.
 */
export interface Spec extends TurboModule {
  /** Starts `onPurchaseUpdated`. Must resolve before any other method is called. */
  connect(): Promise<void>;
  listOffers(productIds: string[]): Promise<NativeOffer[]>;
  /**
   * Resolves with null if the store defers the purchase without creating one (Ask to Buy). The
   * last three parameters are Android only.
   */
  purchase(
    productId: string,
    accountId: string,
    offerToken: string | null,
    oldPurchaseToken: string | null,
    replacementMode: string | null
  ): Promise<NativePurchase | null>;
  /** Lists the store account's current subscriptions. */
  listPurchases(): Promise<NativePurchase[]>;
  /** iOS only. */
  listUnfinishedPurchases(): Promise<NativePurchase[]>;
  /** iOS only. Does nothing if the transaction is already finished. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** iOS only. Prompts for the Apple Account's credentials. */
  syncPurchases(): Promise<void>;
  /** iOS only. */
  showManageSubscriptions(): Promise<void>;
  /** Emits purchases that no `purchase` call returns, such as an approved pending payment. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
