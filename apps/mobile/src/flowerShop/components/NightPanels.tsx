import { Badge, Illustration, Text } from '@xomnho/design';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../format';
import { listUnlockedFlowers } from '../rules/catalog';
import { getProfit, type Game } from '../rules/state';
import { layoutStyles } from './layoutStyles';

export function ForecastPanel({ game: { inventory, night, starCount } }: { game: Game }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layoutStyles.row}>
        <Illustration name={`flower-${night.popularFlower}`} width={56} />
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="heading">
            {t('flowerShop.forecast.title', { number: night.number })}
          </Text>
          <Text color="textMuted" variant="footnote">
            {t(`flowerShop.forecast.hints.${night.popularFlower}`)}
          </Text>
        </View>
      </View>
      <View style={layoutStyles.badges}>
        <Badge
          icon={Users}
          label={t('flowerShop.forecast.customerCount', { customerCount: night.orders.length })}
          tone="leisure"
        />
        {night.isRainy && (
          <Badge icon={CloudRain} label={t('flowerShop.forecast.rain')} tone="info" />
        )}
        {night.wiltedCount > 0 && (
          <Badge
            label={t('flowerShop.forecast.wilted', { stemCount: night.wiltedCount })}
            tone="warning"
          />
        )}
        {night.giftCoins > 0 && (
          <Badge label={t('flowerShop.forecast.gift', { coins: night.giftCoins })} tone="accent" />
        )}
        {listUnlockedFlowers(starCount).map(flower => (
          <Badge
            key={flower}
            label={`${t(`flowerShop.flowers.${flower}`)}: ${t('flowerShop.stock', { stock: inventory[flower] })}`}
            tone="neutral"
          />
        ))}
      </View>
    </>
  );
}

export function ResultPanel({ game: { bestProfit, night } }: { game: Game }) {
  const { t } = useTranslation();
  const totals = { ...night, profit: getProfit(night) };
  const stars = { earned: night.starCount, total: night.orders.length * 3 };
  return (
    <>
      <Text role="heading" variant="heading">
        {t('flowerShop.result.title', { number: night.number })}
      </Text>
      <View style={layoutStyles.badges}>
        <Badge icon={Star} label={t('flowerShop.result.stars', stars)} tone="premium" />
        <Badge
          icon={Trophy}
          label={t('flowerShop.result.bestProfit', { coins: formatNumber(bestProfit) })}
          tone="leisure"
        />
      </View>
      <View style={layoutStyles.row}>
        {(['revenue', 'tips', 'expenses', 'profit'] as const).map(name => (
          <View key={name} accessible style={layoutStyles.fill}>
            <Text
              adjustsFontSizeToFit
              align="center"
              color={name === 'profit' ? 'accentText' : 'text'}
              numberOfLines={1}
              variant="title"
            >
              {formatNumber(totals[name])}
            </Text>
            <Text align="center" color="textMuted" variant="caption">
              {t(`flowerShop.result.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
