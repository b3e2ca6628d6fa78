import { useNavigation } from '@react-navigation/native';
import {
  Character,
  createThemedStyles,
  GradientFill,
  Icon,
  PressableScale,
  Text,
  useTheme,
} from '@xomnho/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '../../session';
import { useOffers, useSubscription } from '../queries';
import { useSuspendedPlatform } from '../suspension';
import { describeRenewal } from './describePlan';
import { ManagePlanSheet } from './ManagePlanSheet';

interface PremiumCardProps {
  title: string;
  caption: string;
  onPress: () => void;
}

function PremiumCard({ caption, onPress, title }: PremiumCardProps) {
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <PressableScale role="button" style={styles.card} testID="plan-card" onPress={onPress}>
      <GradientFill colors={gradients.premiumCard} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} />
      <Character assistantKey="money" expression="celebrating" size={60} />
      <View style={styles.body}>
        <Text variant="heading" color="onPremium">
          {title}
        </Text>
        <Text variant="caption" color="onPremium">
          {caption}
        </Text>
      </View>
      <View>
        <Icon icon={ChevronRight} color="onPremium" />
      </View>
    </PressableScale>
  );
}

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premiumUntil, tier } = useUser();
  const { data: offers = [] } = useOffers();
  const { data: subscription } = useSubscription();
  const suspendedPlatform = useSuspendedPlatform();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const renewalText = describeRenewal(subscription, premiumUntil, t);
  const prices = offers.map(({ planId, priceText }) =>
    t(`subscription.price.${planId}`, { price: priceText })
  );
  const freeTexts = suspendedPlatform
    ? {
        title: t('subscription.manage.titles.unknown'),
        caption: t('subscription.manage.suspendedIn', {
          store: t(`subscription.stores.${suspendedPlatform}`),
        }),
      }
    : {
        title: t('subscription.upgrade'),
        caption: prices.join(' · ') || t('subscription.activated.transactions'),
      };
  return (
    <>
      {tier === 'premium' ? (
        <PremiumCard
          caption={renewalText}
          title={t(`subscription.manage.titles.${subscription?.plan ?? 'unknown'}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      ) : (
        <PremiumCard {...freeTexts} onPress={() => navigation.navigate('paywall')} />
      )}
      <ManagePlanSheet
        renewalText={renewalText}
        subscription={subscription}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  body: { flex: 1 },
  card: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing[2],
    overflow: 'hidden',
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: spacing[2],
  },
}));
