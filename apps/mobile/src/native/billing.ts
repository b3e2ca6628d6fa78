export type PlanId = 'monthly' | 'yearly';

export type BillingPlatform = 'ios' | 'android';

export interface Offer {
  planId: PlanId;
  /** The renewal price as the store formats it for the user's storefront. */
  priceText: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
  /** ISO 4217 code. */
  currency: string;
}

/** A paid store transaction. Only the server decides which entitlement it grants. */
export interface Purchase {
  platform: BillingPlatform;
  /** StoreKit's transaction id or Play's purchase token; equal for repeated deliveries. */
  transactionId: string;
  /** StoreKit's signed transaction (JWS) or Play's purchase token. */
  receipt: string;
}

export interface PurchaseOptions {
  /** The user's UUID, which the store attaches to the purchase. */
  billingAccountId: string;
  /** The active plan that this purchase replaces, for a plan change. */
  replacedPlanId?: PlanId;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** Awaits approval or payment; `subscribeToPurchases` delivers it once it is paid. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export type BillingErrorCode =
  /** The store is unreachable; a retry may succeed. */
  | 'store_unreachable'
  /** The device or the store account may not make purchases. */
  | 'not_allowed'
  /** The store does not sell the plan in this storefront. */
  | 'offer_unavailable'
  /** The store account already has the subscription; `restore` returns it. */
  | 'already_owned'
  /** The user dismissed the store's sign-in prompt during `restore`. */
  | 'cancelled'
  | 'unknown';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The App Store or Google Play. Every promise rejects with a `BillingError`. */
export interface Billing {
  readonly platform: BillingPlatform;
  /** Resolves with the plans that the store sells, monthly first. */
  getOffers: () => Promise<Offer[]>;
  purchase: (planId: PlanId, options: PurchaseOptions) => Promise<PurchaseResult>;
  /** Synchronizes with the store, which may prompt for credentials, and lists paid purchases. */
  restore: () => Promise<Purchase[]>;
  /** Reads the store account's active purchase without a prompt. */
  currentEntitlement: () => Promise<Purchase | null>;
  /** Lists paid purchases that are not finished (StoreKit) or not acknowledged (Play). */
  getUnfinishedPurchases: () => Promise<Purchase[]>;
  /** Reports paid purchases that arrive outside `purchase`. Returns the unsubscribe function. */
  subscribeToPurchases: (listener: (purchase: Purchase) => void) => () => void;
  /** Stops redelivery; call it only after the server's definitive response. Idempotent. */
  finishTransaction: (purchase: Purchase) => Promise<void>;
  openManagementPage: () => Promise<void>;
}
