import { Banner } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useUserValue } from '../../session';
import { OutcomeBanner } from '../OutcomeBanner';
import { unverifiedPurchasesValue } from '../purchaseVerifier';
import { useSubscription } from '../queries';
import { findPaymentProblem } from './describePlan';
import { useManagementPage } from './useManagementPage';

/** Explains why Premium is off or at risk, or can be charged twice. */
export function PlanNotice() {
  const { t } = useTranslation();
  const [unverifiedPurchases] = useUserValue(unverifiedPurchasesValue);
  const { data: subscription } = useSubscription();
  const openManagementPage = useManagementPage();
  if (unverifiedPurchases.length > 0) return <OutcomeBanner outcome="unverified" />;

  const problem = subscription && findPaymentProblem(subscription);
  if (!problem) return null;
  const { action, ...texts } = t(`subscription.problems.${problem.kind}`, {
    returnObjects: true,
    store: t(`subscription.stores.${problem.platform}`),
  });
  return (
    <Banner
      {...texts}
      action={{ label: action, onPress: () => openManagementPage(problem.platform) }}
      icon={CircleAlert}
      tone="warning"
    />
  );
}
