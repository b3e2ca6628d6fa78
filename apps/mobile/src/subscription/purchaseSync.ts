import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Session } from '../session';
import { getPurchaseVerifier, unverifiedPurchasesValue } from './purchaseVerifier';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Sends outstanding purchases at launch, on reconnect, on foreground and periodically, and those
 * that the store reports outside a checkout. Returns the function that stops it.
 */
export function startPurchaseSync(session: Session): () => void {
  const verifier = getPurchaseVerifier(session);

  function verifyPurchasesIf(condition: boolean): void {
    if (condition) void verifier.verifyOutstandingPurchases();
  }

  const retryTimer = setInterval(
    () => verifyPurchasesIf(session.values.get(unverifiedPurchasesValue).length > 0),
    RETRY_INTERVAL_MS
  );
  const subscriptions = [
    session.services.billing.subscribeToPurchases(
      purchase => void verifier.verifyPurchase(purchase)
    ),
    onlineManager.subscribe(verifyPurchasesIf),
    focusManager.subscribe(verifyPurchasesIf),
  ];
  void verifier.verifyOutstandingPurchases();

  return () => {
    clearInterval(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
