import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { PlanId } from '../native';
import { useSession, useUserValue } from '../session';
import {
  getFailureOutcome,
  purchasePlan,
  restorePurchases,
  retryVerification,
  type CheckoutOptions,
  type CheckoutOutcome,
} from './checkout';
import { unverifiedPurchasesValue } from './purchaseVerifier';

type CheckoutAction = 'purchase' | 'restore' | 'verify';

interface CheckoutRequest {
  action: CheckoutAction;
  runAction: () => Promise<CheckoutOutcome>;
}

export interface Checkout {
  runningAction: CheckoutAction | null;
  /** `unverified` for as long as a paid purchase awaits the server, also after a relaunch. */
  outcome: CheckoutOutcome | null;
  purchasePlan: (planId: PlanId, options: CheckoutOptions) => void;
  restorePurchases: () => void;
  retryVerification: () => void;
}

export function useCheckout(onOutcome?: (outcome: CheckoutOutcome) => void): Checkout {
  const session = useSession();
  const [unverifiedPurchases] = useUserValue(unverifiedPurchasesValue);
  // State updates too late to stop a double tap from opening two payment sheets.
  const isRunningRef = useRef(false);
  const { data, isPending, mutate, variables } = useMutation({
    mutationFn: ({ runAction }: CheckoutRequest) => runAction().catch(getFailureOutcome),
    onSuccess: outcome => {
      isRunningRef.current = false;
      onOutcome?.(outcome);
    },
  });

  function startAction(action: CheckoutAction, runAction: CheckoutRequest['runAction']): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate({ action, runAction });
  }

  function getOutcome(): CheckoutOutcome | null {
    if (isPending) return variables.action === 'verify' ? 'unverified' : null;
    if (unverifiedPurchases.length > 0) return 'unverified';
    // These two end without another checkout, so their stored result can be out of date.
    return data === 'unverified' || data === 'suspended' ? null : (data ?? null);
  }

  return {
    outcome: getOutcome(),
    purchasePlan: (planId, options) =>
      startAction('purchase', () => purchasePlan(session, planId, options)),
    restorePurchases: () => startAction('restore', () => restorePurchases(session)),
    retryVerification: () => startAction('verify', () => retryVerification(session)),
    runningAction: isPending ? variables.action : null,
  };
}
