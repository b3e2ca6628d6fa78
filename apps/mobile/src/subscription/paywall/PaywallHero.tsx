import { createThemedStyles, Icon, Illustration, Text } from '@xomnho/design';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TIER_LIMITS } from '../limits/tierLimits';

const MIN_ILLUSTRATION_HEIGHT = 64;
const MIN_CROPPED_HEIGHT = 120;
const MAX_ILLUSTRATION_HEIGHT = 186;
// The stores require the price and the terms to be visible, so the illustration yields its space.
const RESERVED_HEIGHT = 575;
const BANNER_HEIGHT = 70;

export function PaywallHero({ hasBanner }: { hasBanner: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0);
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - reservedHeight;
  const height = Math.min(Math.max(freeHeight, MIN_ILLUSTRATION_HEIGHT), MAX_ILLUSTRATION_HEIGHT);
  return (
    <View>
      <View style={styles.illustration}>
        <Illustration
          name="premium"
          width="100%"
          height={height}
          contentFit={height < MIN_CROPPED_HEIGHT ? 'contain' : 'cover'}
          contentPosition="bottom"
        />
      </View>
      <View accessible role="heading" style={styles.title}>
        <Text variant="display">{t('common.appName')}</Text>
        <View style={styles.badge}>
          <Icon icon={Crown} size={18} strokeWidth={2.4} color="onPremium" />
          <Text variant="heading" color="onPremium">
            {t('subscription.premium')}
          </Text>
        </View>
      </View>
      <Text color="textMuted" align="center">
        {t('subscription.paywall.tagline', { photoCount: TIER_LIMITS.premium.dailyPhotoCount })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.premium,
    borderRadius: radius.sm,
    flexDirection: 'row',
    gap: spacing[1],
    minHeight: 34,
    paddingHorizontal: spacing[3],
  },
  illustration: { marginBottom: spacing[1], marginHorizontal: -size.screenPadding },
  title: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
}));
