import { Banner } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useUserValue } from '../../session';
import { OutcomeBanner } from '../OutcomeBanner';
import { unverifiedPurchasesValue } from '../purchaseVerifier';
import { useSubscription } from '../queries';
import { findPaymentProblem } from './describePlan';
import { useManagementPage } from './useManagementPage';

export function PaymentProblemBanner() {
  const { t } = useTranslation();
  const { data: subscription } = useSubscription();
  const openManagementPage = useManagementPage();
  const problem = subscription && findPaymentProblem(subscription);
  const platform = subscription?.platform;
  if (!problem || !platform) return null;
  const { action, ...texts } = t(`subscription.problems.${problem}`, { returnObjects: true });
  return (
    <Banner
      {...texts}
      action={{ label: action, onPress: () => openManagementPage(platform) }}
      icon={CircleAlert}
      tone="warning"
    />
  );
}

/** Explains why Premium is off or at risk although the user has subscribed. */
export function PlanNotice() {
  const [unverifiedPurchases] = useUserValue(unverifiedPurchasesValue);
  if (unverifiedPurchases.length > 0) return <OutcomeBanner outcome="unverified" />;
  return <PaymentProblemBanner />;
}
