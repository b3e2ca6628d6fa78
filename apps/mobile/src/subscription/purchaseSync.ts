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
  let isStopped = false;

  async function verifyPurchases(): Promise<void> {
    const verifications = await verifier.verifyOutstandingPurchases();
    if (verifications.length === 0 && !isStopped) await verifier.recoverEntitlement();
  }

  function verifyPurchasesIf(condition: boolean): void {
    if (condition) void verifyPurchases();
  }

  const retryTimer = setInterval(
    () => verifyPurchasesIf(session.values.get(unverifiedPurchasesValue).length > 0),
    RETRY_INTERVAL_MS
  );
  const unsubscribeCallbacks = [
    session.services.billing.subscribeToPurchases(
      purchase => void verifier.verifyPurchase(purchase)
    ),
    onlineManager.subscribe(verifyPurchasesIf),
    focusManager.subscribe(verifyPurchasesIf),
  ];
  void verifyPurchases();

  return () => {
    isStopped = true;
    clearInterval(retryTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
