import { Badge, createThemedStyles, Illustration, Text } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listUnlockedFlowers, type Flower } from '../rules/catalog';
import { isStockLow } from '../rules/nights';
import type { Game } from '../rules/state';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

function StockCount({ flower, stock }: { flower: Flower; stock: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stockText = t('flowerShop.stock', { stock });
  const label = `${t(`flowerShop.flowers.${flower}`)}: ${stockText}`;
  return (
    <View accessible aria-label={label} role="img" style={styles.stock}>
      <Illustration name={`flower-${flower}`} width={28} />
      <Text color="textMuted" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="micro">
        {stockText}
      </Text>
    </View>
  );
}

export function ForecastPanel({ game }: { game: Game }) {
  const { inventory, night, starCount } = game;
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.panel}>
      <View>
        <View style={layoutStyles.headingRow}>
          <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} role="heading" variant="heading">
            {t('flowerShop.forecast.title', { number: night.number })}
          </Text>
          <Badge
            icon={Users}
            label={t('flowerShop.forecast.customerCount', { customerCount: night.orders.length })}
            tone="leisure"
          />
        </View>
        <Text color="textMuted" variant="footnote">
          {t(`flowerShop.forecast.hints.${night.popularFlower}`)}
        </Text>
      </View>
      <ForecastBadges game={game} />
      <View style={layoutStyles.row}>
        {listUnlockedFlowers(starCount).map(flower => (
          <StockCount key={flower} flower={flower} stock={inventory[flower]} />
        ))}
      </View>
    </View>
  );
}

function ForecastBadges({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { giftCoins, isRainy, wiltedCount } = game.night;
  const needsStock = isStockLow(game);
  if (!needsStock && !isRainy && wiltedCount === 0 && giftCoins === 0) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      {needsStock && (
        <Badge icon={CircleAlert} label={t('flowerShop.forecast.lowStock')} tone="warning" />
      )}
      {isRainy && <Badge icon={CloudRain} label={t('flowerShop.forecast.rain')} tone="info" />}
      {wiltedCount > 0 && (
        <Badge label={t('flowerShop.forecast.wilted', { stemCount: wiltedCount })} tone="warning" />
      )}
      {giftCoins > 0 && <Badge label={t('flowerShop.forecast.gift', { coins: giftCoins })} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  stock: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing[2],
    paddingBottom: spacing[1],
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
