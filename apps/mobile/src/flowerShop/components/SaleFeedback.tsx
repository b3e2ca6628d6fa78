import {
  Badge,
  createThemedStyles,
  FadeInView,
  motion,
  Text,
  useAnnouncement,
  useTheme,
} from '@xomnho/design';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sale } from '../rules/pricing';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

const { fast, base, slow } = motion.duration;
const STAR_FADE_DURATIONS_MS = [fast, base, slow];

export function SaleFeedback({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const message = t(`flowerShop.sale.stars${sale.starCount}`);
  const coins = sale.payment + sale.tip;
  useAnnouncement(t('flowerShop.sale.announcement', { coins, count: sale.starCount, message }));
  return (
    <FadeInView style={styles.card}>
      <View style={layoutStyles.wrappingRow}>
        {STAR_FADE_DURATIONS_MS.map((duration, index) => (
          <FadeInView key={index} duration={duration}>
            <Star
              color={colors.premiumEdge}
              fill={index < sale.starCount ? colors.premium : colors.surface}
              size={28}
            />
          </FadeInView>
        ))}
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="premium" variant="title">
          +{coins}
        </Text>
      </View>
      <Text align="center" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="label">
        {message}
      </Text>
      <View style={[layoutStyles.wrappingRow, styles.badges]}>
        {sale.tip > 0 && (
          <Badge label={t('flowerShop.sale.tip', { coins: sale.tip })} tone="premium" />
        )}
        {sale.hasFavorite && (
          <Badge icon={Heart} label={t('flowerShop.sale.favorite')} tone="leisure" />
        )}
      </View>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  card: {
    position: 'absolute',
    left: spacing[3],
    bottom: spacing[4],
    width: '62%',
    alignItems: 'center',
    gap: spacing[1],
    padding: spacing[3],
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.md.boxShadow,
  },
  badges: { justifyContent: 'center' },
}));
