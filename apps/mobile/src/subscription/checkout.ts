import { ApiError, NetworkError, readResponse } from '../api';
import { BillingError, type BillingErrorCode, type PlanId } from '../native';
import { USER_QUERY_KEY, type Session } from '../session';
import { getPurchaseVerifier, type Verification } from './purchaseVerifier';
import { SUBSCRIPTION_QUERY_KEY } from './queries';
import { findSuspendedPlatform } from './suspension';

export type CheckoutOutcome =
  | Verification
  | 'planChanged'
  | 'pending'
  | 'cancelled'
  | 'nothingToRestore'
  | 'differentStoreAccount'
  | 'suspended'
  | 'storeUnreachable'
  | 'serverUnreachable'
  | 'notAllowed'
  | 'offerUnavailable'
  | 'failed';

export interface CheckoutOptions {
  replacedPlanId?: PlanId;
  /** The user was warned of a suspended plan, and chose to buy another. */
  ignoresSuspension?: boolean;
}

const OUTCOMES_BY_ERROR_CODE: Record<BillingErrorCode, CheckoutOutcome> = {
  already_owned: 'ownedByAnotherAccount',
  cancelled: 'cancelled',
  not_allowed: 'notAllowed',
  offer_unavailable: 'offerUnavailable',
  store_unreachable: 'storeUnreachable',
  unknown: 'failed',
};

const VERIFICATION_PRIORITY = [
  'entitled',
  'unverified',
  'ownedByAnotherAccount',
  'rejected',
] as const;

export function getFailureOutcome(error: unknown): CheckoutOutcome {
  if (error instanceof BillingError) return OUTCOMES_BY_ERROR_CODE[error.code];
  return error instanceof NetworkError || error instanceof ApiError
    ? 'serverUnreachable'
    : 'failed';
}

function combineVerifications(verifications: Verification[]): Verification | undefined {
  return VERIFICATION_PRIORITY.find(verification => verifications.includes(verification));
}

export async function restorePurchases(session: Session): Promise<CheckoutOutcome> {
  const purchases = await session.services.billing.restore();
  const { verifyPurchase } = getPurchaseVerifier(session);
  const verifications = await Promise.all(purchases.map(verifyPurchase));
  return combineVerifications(verifications) ?? 'nothingToRestore';
}

export async function retryVerification(session: Session): Promise<CheckoutOutcome> {
  const verifications = await getPurchaseVerifier(session).verifyOutstandingPurchases();
  return combineVerifications(verifications) ?? 'notEntitled';
}

/** Returns the reason not to open the payment sheet: a charge would be duplicated or misdirected. */
async function findPurchaseConflict(
  session: Session,
  isPlanChange: boolean
): Promise<CheckoutOutcome | null> {
  const ownedPurchase = await session.services.billing.currentEntitlement();
  if (!ownedPurchase) return isPlanChange ? 'differentStoreAccount' : null;
  const verification = await getPurchaseVerifier(session).verifyPurchase(ownedPurchase);
  if (verification === 'entitled') return isPlanChange ? null : verification;
  return verification === 'notEntitled' || verification === 'rejected' ? null : verification;
}

export async function purchasePlan(
  session: Session,
  planId: PlanId,
  { ignoresSuspension, replacedPlanId }: CheckoutOptions = {}
): Promise<CheckoutOutcome> {
  const { api, queryClient, services } = session;
  // These requests prove that the server is reachable, and reveal a purchase on another device.
  const [user, subscription] = await Promise.all([
    readResponse(api.GET('/me')),
    readResponse(api.GET('/subscription')),
  ]);
  queryClient.setQueryData(USER_QUERY_KEY, user);
  queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
  if (user.tier === 'premium' && !replacedPlanId) return 'entitled';
  const conflict = await findPurchaseConflict(session, replacedPlanId !== undefined);
  if (conflict) return conflict;
  const suspendedPlatform = findSuspendedPlatform(subscription, services.billing.platform);
  if (suspendedPlatform && !replacedPlanId && !ignoresSuspension) return 'suspended';

  try {
    const { billingAccountId } = user;
    const result = await services.billing.purchase(planId, { billingAccountId, replacedPlanId });
    if (result.status !== 'purchased') return result.status;
    const verification = await getPurchaseVerifier(session).verifyPurchase(result.purchase);
    return replacedPlanId && verification === 'entitled' ? 'planChanged' : verification;
  } catch (error) {
    const isAlreadyOwned = error instanceof BillingError && error.code === 'already_owned';
    if (isAlreadyOwned) return restorePurchases(session);
    throw error;
  }
}
