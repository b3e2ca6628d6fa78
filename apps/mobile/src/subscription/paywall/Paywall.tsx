import { Button, Screen, spacing, useTheme, useToast } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLegalPage, useUser } from '../../session';
import { getRenewalPlanId, useSubscription } from '../queries';
import { useCheckout } from '../useCheckout';
import { BenefitTable } from './BenefitTable';
import { PaywallHeader, usePaywallLayout } from './PaywallHeader';
import { PaywallTitle } from './PaywallTitle';
import { PremiumActivated } from './PremiumActivated';
import { PurchaseForm } from './PurchaseForm';

/** Sells Premium to a free user, and the other plan to a subscriber. */
export function Paywall({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const { showToast } = useToast();
  const openLegalPage = useOpenLegalPage();
  const isPremium = useUser().tier === 'premium';
  const [wasPremium] = useState(isPremium);
  const { data: subscription } = useSubscription();
  const checkout = useCheckout(outcome => {
    if (outcome !== 'planChanged') return;
    showToast(t('subscription.outcomes.planChanged', { returnObjects: true }));
    onClose();
  });
  const { hasTagline, headerHeight } = usePaywallLayout(
    checkout.outcome !== null && checkout.outcome !== 'unverified'
  );

  // The tier also changes without a checkout, when a pending payment is approved.
  if (isPremium && (!wasPremium || checkout.outcome === 'entitled')) {
    return <PremiumActivated onClose={onClose} />;
  }
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      edges={['top', 'bottom']}
      gradient={gradients.premium}
      gradientHeight={340}
      header={<PaywallHeader height={headerHeight} onClose={onClose} />}
      testID="paywall"
    >
      <PaywallTitle hasTagline={hasTagline} />
      <BenefitTable />
      <PurchaseForm
        checkout={checkout}
        currentPlanId={isPremium ? getRenewalPlanId(subscription) : undefined}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('subscription.restore')}
          loading={checkout.runningAction === 'restore'}
          onPress={checkout.restorePurchases}
        />
        {(['terms', 'privacy'] as const).map(page => (
          <Button
            key={page}
            role="link"
            variant="link"
            tone="neutral"
            label={t(`subscription.paywall.links.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0, paddingTop: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing[3],
  },
});
