import { useEffect } from 'react';

import { useSession, type Feature } from '../session';
import { startPurchaseSync } from './purchaseSync';

export { LimitSheet } from './limits/LimitSheet';
export { UsageSummary } from './limits/UsageSummary';
export { TRANSACTION_LIMIT_CODE, useTransactionLimit } from './limits/useTransactionLimit';
export { Paywall } from './paywall/Paywall';
export { PlanCard } from './plan/PlanCard';
export { PlanNotice } from './plan/PlanNotice';
export { RestoreRow } from './plan/RestoreRow';
export { TierBadge } from './plan/TierBadge';
export { useManagementPage } from './plan/useManagementPage';
export { USAGE_QUERY_KEY, useSubscription, useUsage, type Usage } from './queries';

function PurchaseSync() {
  const session = useSession();
  useEffect(() => startPurchaseSync(session), [session]);
  return null;
}

export const subscriptionFeature: Feature = { SessionEffects: PurchaseSync };
