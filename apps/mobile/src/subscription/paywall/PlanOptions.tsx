import { CheckIndicator, createThemedStyles, PressableScale, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer, PlanId } from '../../native';
import { computeYearlySavingPercent, formatMonthlyEquivalent } from '../pricing';

interface PlanOptionsProps {
  offers: Offer[];
  selectedPlanId: PlanId;
  /** The plan that the subscription renews to, which cannot be selected. */
  currentPlanId?: PlanId;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions(props: PlanOptionsProps) {
  const { currentPlanId, disabled, offers, onSelect, selectedPlanId } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = computeYearlySavingPercent(offers);

  function getCaption(offer: Offer): string {
    if (offer.planId === currentPlanId) return t('subscription.paywall.currentPlan');
    if (offer.planId === 'monthly') return t('subscription.paywall.eachMonth');
    return `≈ ${t('subscription.price.monthly', { price: formatMonthlyEquivalent(offer) })}`;
  }

  return (
    <View role="radiogroup" aria-label={t('subscription.paywall.plans')} style={styles.options}>
      {offers.map(offer => {
        const { planId, priceText } = offer;
        const isSelected = planId === selectedPlanId;
        return (
          <PressableScale
            key={planId}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled || planId === currentPlanId}
            style={[styles.option, isSelected && styles.selected]}
            testID={`plan-${planId}`}
            onPress={() => onSelect(planId)}
          >
            <View style={styles.titleRow}>
              <Text variant="label">{t(`subscription.plans.${planId}`)}</Text>
              {planId !== currentPlanId && <CheckIndicator checked={isSelected} tone="premium" />}
            </View>
            <Text variant="title">{priceText}</Text>
            <Text variant="caption" color="textMuted">
              {getCaption(offer)}
            </Text>
            {planId === 'yearly' && percent !== null && (
              <View style={styles.saving}>
                <Text variant="micro" color="surface" maxFontSizeMultiplier={1.3}>
                  {t('subscription.paywall.saving', { percent })}
                </Text>
              </View>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  option: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 20,
    borderWidth: 2,
    flexGrow: 1,
    // The options stack when large text makes one wider than this.
    minWidth: '47%',
    padding: spacing[3],
    paddingTop: 14,
  },
  options: {
    columnGap: spacing[3],
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing[3],
    rowGap: spacing[5],
  },
  saving: {
    backgroundColor: colors.accentText,
    borderRadius: radius.full,
    left: spacing[3],
    paddingHorizontal: 10,
    paddingVertical: 2,
    position: 'absolute',
    top: -13,
  },
  selected: { backgroundColor: colors.premiumSurface, borderColor: colors.premiumEdge },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 26,
  },
}));
