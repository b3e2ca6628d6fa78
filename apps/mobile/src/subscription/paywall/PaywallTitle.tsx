import { createThemedStyles, Icon, Text } from '@xomnho/design';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIER_LIMITS } from '../limits/tierLimits';

const MAX_FONT_SCALE = 1.3;

export function PaywallTitle({ hasTagline }: { hasTagline: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View accessible role="heading" style={styles.title}>
        <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.appName')}
        </Text>
        <View style={styles.badge}>
          <Icon icon={Crown} size={18} strokeWidth={2.4} color="onPremium" />
          <Text variant="heading" color="onPremium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('subscription.premium')}
          </Text>
        </View>
      </View>
      {hasTagline && (
        <Text color="textMuted" align="center">
          {t('subscription.paywall.tagline', { photoCount: TIER_LIMITS.premium.dailyPhotoCount })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.premium,
    borderRadius: radius.sm,
    flexDirection: 'row',
    gap: spacing[1],
    minHeight: 34,
    paddingHorizontal: spacing[3],
  },
  title: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
}));
