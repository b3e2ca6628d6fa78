import { Badge, Icon, IconButton, PressableScale, size, spacing, Text } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countFlower,
  FAVORITE_FLOWERS,
  listDistinctFlowers,
  listUnlockedFlowers,
} from '../rules/catalog';
import { getBouquetPrice } from '../rules/pricing';
import type { Game, Order } from '../rules/state';
import type { GameProps } from '../useGame';
import { BouquetPreview } from './BouquetPreview';
import { FlowerButton } from './FlowerButton';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

function OrderBadges({ game, order }: { game: Game; order: Order }) {
  const { t } = useTranslation();
  const excessPrice = getBouquetPrice(game.bouquet) - order.budget;
  const favorite = t(`flowerShop.flowers.${FAVORITE_FLOWERS[order.customer]}`);
  return (
    <View style={layoutStyles.wrappingRow}>
      {listDistinctFlowers(order.stems).map(flower => {
        const requiredCount = countFlower(order.stems, flower);
        const count = Math.min(countFlower(game.bouquet, flower), requiredCount);
        return (
          <Badge
            key={flower}
            icon={count === requiredCount ? Check : undefined}
            label={`${t(`flowerShop.flowers.${flower}`)} ${count}/${requiredCount}`}
            tone={count === requiredCount ? 'accent' : 'neutral'}
          />
        );
      })}
      {game.knownFavorites.includes(order.customer) && (
        <Badge
          icon={Heart}
          label={t('flowerShop.order.favorite', { flower: favorite })}
          tone="leisure"
        />
      )}
      {excessPrice > 0 && (
        <Badge label={t('flowerShop.order.overBudget', { coins: excessPrice })} tone="warning" />
      )}
    </View>
  );
}

export function OrderPanel({ dispatch, game, order }: GameProps & { order: Order }) {
  const { t } = useTranslation();
  const { night, streak } = game;
  const position = { position: night.orderIndex + 1, total: night.orders.length };
  return (
    <>
      <View style={layoutStyles.headingRow}>
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} role="heading" variant="button">
          {t('flowerShop.order.position', position)}
          {streak > 1 && (
            <Text tone="premium">{` · ${t('flowerShop.order.streak', { streak })}`}</Text>
          )}
        </Text>
        <PressableScale style={styles.skipButton} onPress={() => dispatch({ type: 'skipOrder' })}>
          <Text color="textMuted" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="label">
            {t('flowerShop.order.skip')}
          </Text>
          <Icon color="textMuted" icon={SkipForward} size={16} />
        </PressableScale>
      </View>
      <View style={layoutStyles.row}>
        <BouquetPreview bouquet={game.bouquet} />
        <View style={styles.request}>
          <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="label">
            “{t(`flowerShop.preferences.${order.preference}`)}”
          </Text>
          <OrderBadges game={game} order={order} />
        </View>
        <IconButton
          disabled={game.bouquet.length === 0}
          icon={Undo2}
          label={t('flowerShop.order.removeStem')}
          variant="muted"
          onPress={() => dispatch({ type: 'removeStem' })}
        />
      </View>
      <View style={styles.flowers}>
        {listUnlockedFlowers(game.starCount).map(flower => (
          <FlowerButton key={flower} dispatch={dispatch} flower={flower} game={game} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skipButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[1],
    minHeight: size.touchTarget,
  },
  request: { flex: 1, gap: spacing[1] },
  flowers: { flexDirection: 'row', gap: 6, marginTop: spacing[3] },
});
