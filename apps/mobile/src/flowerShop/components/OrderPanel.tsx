import { Badge, IconButton, Text } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countFlower, FAVORITE_FLOWERS, listUnlockedFlowers } from '../rules/catalog';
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
    <View style={layoutStyles.badges}>
      {[...new Set(order.stems)].map(flower => {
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
  return (
    <>
      <View style={layoutStyles.row}>
        <BouquetPreview bouquet={game.bouquet} />
        <View style={layoutStyles.fill}>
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
      <View style={layoutStyles.row}>
        {listUnlockedFlowers(game.starCount).map(flower => (
          <FlowerButton key={flower} dispatch={dispatch} flower={flower} game={game} />
        ))}
      </View>
    </>
  );
}
