import {
  Badge,
  createThemedStyles,
  FadeInView,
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

export function SaleFeedback({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const message = t(`flowerShop.sale.stars${sale.starCount}`);
  useAnnouncement(message);
  return (
    <FadeInView style={styles.card}>
      <View style={layoutStyles.badges}>
        {[1, 2, 3].map(rank => (
          <FadeInView key={rank} duration={rank * 400}>
            <Star
              color={colors.premiumEdge}
              fill={rank <= sale.starCount ? colors.premium : colors.surface}
              size={28}
            />
          </FadeInView>
        ))}
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="premium" variant="title">
          +{sale.payment + sale.tip}
        </Text>
      </View>
      <Text align="center" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="label">
        {message}
      </Text>
      <View style={layoutStyles.badges}>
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
}));
