import { ApiError, readResponse, type User } from '../api';
import type { Purchase } from '../native';
import { USER_QUERY_KEY, type Session } from '../session';
import type { ValueDefinition } from '../storage';
import { SUBSCRIPTION_QUERY_KEY, USAGE_QUERY_KEY } from './queries';

/** Paid purchases for which the server has given no definitive response. */
export const unverifiedPurchasesValue: ValueDefinition<Purchase[]> = {
  key: 'unverifiedPurchases',
  defaultValue: [],
};

export type Verification =
  'entitled' | 'notEntitled' | 'ownedByAnotherAccount' | 'rejected' | 'unverified';

const DEFINITIVE_ERRORS: Partial<Record<string, Verification>> = {
  invalid_receipt: 'rejected',
  purchase_owned_by_another_account: 'ownedByAnotherAccount',
};

/**
 * Delivers receipts to the server. It does not use the outbox, in which a store outage (503)
 * would block the user's messages and a sign-out dialog would count receipts as unsent input.
 */
class PurchaseVerifier {
  private readonly requestsByTransactionId = new Map<string, Promise<Verification>>();

  constructor(private readonly session: Session) {}

  /** Concurrent deliveries of one transaction share one request. */
  readonly verifyPurchase = (purchase: Purchase): Promise<Verification> => {
    const { transactionId } = purchase;
    const request =
      this.requestsByTransactionId.get(transactionId) ??
      this.deliverPurchase(purchase).finally(() =>
        this.requestsByTransactionId.delete(transactionId)
      );
    this.requestsByTransactionId.set(transactionId, request);
    return request;
  };

  /** Sends the stored receipts and the store's unfinished purchases. */
  async verifyOutstandingPurchases(): Promise<Verification[]> {
    const { services, values } = this.session;
    // A store failure must not hold back the stored receipts; the next call asks the store again.
    const unfinishedPurchases = await services.billing.getUnfinishedPurchases().catch(() => []);
    const purchases = [...unfinishedPurchases, ...values.get(unverifiedPurchasesValue)];
    return Promise.all(purchases.map(this.verifyPurchase));
  }

  /**
   * Sends the store account's active purchase if the user has no Premium. It recovers a finished
   * purchase that the server refused while misconfigured, and a renewal that it has not read yet.
   * The receipt is not stored, because it may belong to another user of the store account.
   */
  async recoverEntitlement(): Promise<void> {
    const { queryClient, services } = this.session;
    const premiumUntil = queryClient.getQueryData<User>(USER_QUERY_KEY)?.premiumUntil;
    if (premiumUntil && new Date(premiumUntil) > new Date()) return;
    const purchase = await services.billing.currentEntitlement().catch(() => null);
    if (purchase) await this.sendReceipt(purchase);
  }

  private async deliverPurchase(purchase: Purchase): Promise<Verification> {
    await this.setPurchaseStored(purchase, true);
    const verification = await this.sendReceipt(purchase);
    if (verification === 'unverified') return verification;
    // If finishing fails, the store lists the purchase again and it is finished then.
    await this.session.services.billing.finishTransaction(purchase).catch(() => undefined);
    await this.setPurchaseStored(purchase, false);
    return verification;
  }

  private async sendReceipt({ platform, receipt }: Purchase): Promise<Verification> {
    const { api, queryClient } = this.session;
    try {
      const { entitlement, purchaseStatus, user } = await readResponse(
        api.POST('/subscription/verify', { body: { platform, receipt } })
      );
      // A response to an earlier request would overwrite the new tier.
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY, exact: true });
      await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, entitlement);
      queryClient.setQueryData(USER_QUERY_KEY, user);
      void queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
      if (purchaseStatus === 'pending') return 'unverified';
      return ['active', 'grace_period'].includes(purchaseStatus) ? 'entitled' : 'notEntitled';
    } catch (error) {
      return (error instanceof ApiError ? DEFINITIVE_ERRORS[error.code] : null) ?? 'unverified';
    }
  }

  private async setPurchaseStored(purchase: Purchase, isStored: boolean): Promise<void> {
    const { values } = this.session;
    const otherPurchases = values
      .get(unverifiedPurchasesValue)
      .filter(({ transactionId }) => transactionId !== purchase.transactionId);
    // A full disk must not prevent verification; the store also keeps an unfinished purchase.
    await values
      .set(unverifiedPurchasesValue, isStored ? [...otherPurchases, purchase] : otherPurchases)
      .catch(() => undefined);
  }
}

const verifiersBySession = new WeakMap<Session, PurchaseVerifier>();

export function getPurchaseVerifier(session: Session): PurchaseVerifier {
  const verifier = verifiersBySession.get(session) ?? new PurchaseVerifier(session);
  verifiersBySession.set(session, verifier);
  return verifier;
}
