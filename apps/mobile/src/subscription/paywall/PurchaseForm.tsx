import {
  Button,
  Skeleton,
  spacing,
  Text,
  useIsLargeText,
  type IconComponent,
} from '@xomnho/design';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices, type PlanId } from '../../native';
import { getFailureOutcome, type CheckoutOutcome } from '../checkout';
import { OutcomeBanner } from '../OutcomeBanner';
import { useManagementPage } from '../plan/useManagementPage';
import { useOffers } from '../queries';
import { useSuspendedPlatform } from '../suspension';
import type { Checkout } from '../useCheckout';
import { PlanOptions } from './PlanOptions';

const RETRYABLE_OUTCOMES: (CheckoutOutcome | null)[] = [
  'failed',
  'notEntitled',
  'serverUnreachable',
  'storeUnreachable',
];

interface PurchaseFormProps {
  checkout: Checkout;
  /** The plan that a purchase replaces. */
  currentPlanId?: PlanId;
}

export function PurchaseForm({ checkout, currentPlanId }: PurchaseFormProps) {
  const { t } = useTranslation();
  const { platform } = useServices().billing;
  const separator = useIsLargeText() ? '\n' : ' · ';
  const offersQuery = useOffers();
  const suspendedPlatform = useSuspendedPlatform();
  const openManagementPage = useManagementPage();
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly');
  const [ignoresSuspension, setIgnoresSuspension] = useState(false);
  const { outcome, runningAction } = checkout;
  const offers = offersQuery.data ?? [];
  const selectableOffers = offers.filter(({ planId }) => planId !== currentPlanId);
  const offer =
    selectableOffers.find(({ planId }) => planId === preferredPlanId) ?? selectableOffers[0];

  // The user has paid, so the form offers no second purchase.
  if (outcome === 'unverified') {
    return (
      <OutcomePrompt
        isLoading={runningAction !== null}
        label={t('subscription.paywall.checkAgain')}
        outcome={outcome}
        onPress={checkout.retryVerification}
      />
    );
  }
  if (suspendedPlatform && !currentPlanId && !ignoresSuspension) {
    return (
      <OutcomePrompt
        icon={ExternalLink}
        label={t('subscription.manage.openStore', {
          store: t(`subscription.stores.${suspendedPlatform}`),
        })}
        outcome="suspended"
        onPress={() => openManagementPage(suspendedPlatform)}
      >
        <Button
          variant="link"
          label={t('subscription.paywall.buyAnyway')}
          onPress={() => setIgnoresSuspension(true)}
        />
        {outcome && <OutcomeBanner outcome={outcome} />}
      </OutcomePrompt>
    );
  }
  if (offersQuery.isPending) {
    return (
      <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
        <View style={styles.skeletonPlans}>
          <Skeleton width="48%" height={110} radius={20} />
          <Skeleton width="48%" height={110} radius={20} />
        </View>
        <Skeleton height={56} radius={16} />
      </View>
    );
  }
  if (!offer) {
    const { error, isFetching, refetch } = offersQuery;
    return (
      <OutcomePrompt
        isLoading={isFetching}
        label={t('common.retry')}
        outcome={outcome ?? (error ? getFailureOutcome(error) : 'offerUnavailable')}
        onPress={() => void refetch()}
      />
    );
  }

  const isRetry = RETRYABLE_OUTCOMES.includes(outcome);
  const action = isRetry ? 'retry' : currentPlanId ? 'change' : 'subscribe';
  const price = t(`subscription.price.${offer.planId}`, { price: offer.priceText });
  const store = t(`subscription.stores.${platform}`);
  return (
    <>
      <PlanOptions
        currentPlanId={currentPlanId}
        disabled={runningAction !== null}
        offers={offers}
        selectedPlanId={offer.planId}
        onSelect={setPreferredPlanId}
      />
      <View style={styles.actions}>
        {outcome && <OutcomeBanner outcome={outcome} />}
        <Button
          variant="premium"
          disabled={runningAction === 'restore'}
          icon={isRetry ? RefreshCw : undefined}
          label={[t(`subscription.paywall.actions.${action}`), price].join(separator)}
          loading={runningAction === 'purchase'}
          style={styles.button}
          testID="purchase-button"
          onPress={() =>
            checkout.purchasePlan(offer.planId, {
              ignoresSuspension,
              replacedPlanId: currentPlanId,
            })
          }
        />
        <Text variant="caption" color="textSubtle" align="center">
          {currentPlanId && `${t(`subscription.paywall.changeTerms.${offer.planId}`)} `}
          {t(`subscription.paywall.terms.${offer.planId}`, { price: offer.priceText, store })}
        </Text>
      </View>
    </>
  );
}

interface OutcomePromptProps {
  icon?: IconComponent;
  isLoading?: boolean;
  label: string;
  outcome: CheckoutOutcome;
  onPress: () => void;
  children?: ReactNode;
}

function OutcomePrompt({
  icon = RefreshCw,
  isLoading,
  label,
  onPress,
  outcome,
  children,
}: OutcomePromptProps) {
  return (
    <View style={styles.actions}>
      <OutcomeBanner outcome={outcome} />
      <Button
        variant="premium"
        icon={icon}
        label={label}
        loading={isLoading}
        style={styles.button}
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing[2], marginTop: 'auto' },
  button: { minHeight: 56 },
  skeleton: { flexGrow: 1, gap: spacing[5], paddingTop: spacing[3] },
  skeletonPlans: { flexDirection: 'row', justifyContent: 'space-between' },
});
