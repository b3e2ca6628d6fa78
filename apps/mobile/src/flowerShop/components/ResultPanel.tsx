import { Badge, createThemedStyles, Text, useIsLargeText } from '@xomnho/design';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../format';
import { MAX_SALE_STAR_COUNT } from '../rules/pricing';
import { getProfit, type Game } from '../rules/state';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

const TOTAL_NAMES = ['revenue', 'tips', 'expenses', 'profit'] as const;

export function ResultPanel({ game: { bestProfit, night } }: { game: Game }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const totals = { ...night, profit: getProfit(night) };
  const stars = { earned: night.starCount, total: night.orders.length * MAX_SALE_STAR_COUNT };
  return (
    <View style={layoutStyles.panel}>
      <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} role="heading" variant="heading">
        {t('flowerShop.result.title', { number: night.number })}
      </Text>
      <View style={layoutStyles.wrappingRow}>
        <Badge icon={Star} label={t('flowerShop.result.stars', stars)} tone="premium" />
        <Badge
          icon={Trophy}
          label={t('flowerShop.result.bestProfit', { coins: formatNumber(bestProfit) })}
          tone="leisure"
        />
      </View>
      <View style={styles.totals}>
        {TOTAL_NAMES.map(name => (
          <View
            key={name}
            accessible
            style={[
              styles.total,
              isLargeText && styles.wideTotal,
              name === 'profit' && styles.profit,
            ]}
          >
            <Text
              adjustsFontSizeToFit
              color={name === 'profit' ? 'accentText' : 'text'}
              maxFontSizeMultiplier={SCENE_FONT_SCALE}
              numberOfLines={1}
              variant="title"
            >
              {formatNumber(totals[name])}
            </Text>
            <Text color="textMuted" maxFontSizeMultiplier={1.5} variant="caption">
              {t(`flowerShop.result.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
  total: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: spacing[1],
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  wideTotal: { flexBasis: '40%' },
  profit: { backgroundColor: colors.accentSurface },
}));
