import { createThemedStyles, FadeInView, Illustration, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { countFlower, type Decoration } from '../rules/catalog';
import { getCurrentOrder, type Game, type Order } from '../rules/state';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

const DECORATION_POSITIONS: Record<Decoration, ViewStyle> = {
  chime: { left: '8%', top: '50%' },
  jar: { left: '0%', top: '85%' },
  star: { left: '47%', top: '51%' },
  cat: { left: '10%', top: '29%' },
};

function OrderBubble({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <View style={styles.bubbleTail} />
      <Text align="center" maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="leisure" variant="micro">
        {t('flowerShop.order.title', { name: t(`flowerShop.customers.${order.customer}`) })}
      </Text>
      <View aria-hidden style={layoutStyles.badges}>
        {[...new Set(order.stems)].map(flower => (
          <View key={flower} style={layoutStyles.badges}>
            <Illustration name={`flower-${flower}`} width={28} />
            <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="button">
              {countFlower(order.stems, flower)}
            </Text>
          </View>
        ))}
      </View>
      <View style={layoutStyles.badges}>
        <Illustration name="coin" width={16} />
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="premium" variant="label">
          {t('flowerShop.order.budget', { coins: order.budget })}
        </Text>
      </View>
    </View>
  );
}

export function MarketScene({ game }: { game: Game }) {
  const styles = useStyles();
  const order = getCurrentOrder(game);
  return (
    <View style={styles.scene}>
      <Illustration name="night-market" width="100%" />
      {game.decorations.map(decoration => (
        <Illustration
          key={decoration}
          name={`decoration-${decoration}`}
          style={[styles.decoration, DECORATION_POSITIONS[decoration]]}
          width="12%"
        />
      ))}
      {order && (
        <FadeInView key={game.night.orderIndex} duration={600} style={styles.customer}>
          <OrderBubble order={order} />
          <Illustration name={`customer-${order.customer}`} width="100%" />
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  // The scene extends under the rounded corners of the panel.
  scene: { position: 'absolute', left: 0, right: 0, bottom: -radius.lg },
  decoration: { position: 'absolute' },
  customer: { position: 'absolute', right: '2%', bottom: '5.5%', width: '31%', gap: spacing[1] },
  bubble: {
    alignItems: 'center',
    padding: spacing[1],
    paddingVertical: spacing[2],
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  bubbleTail: {
    position: 'absolute',
    bottom: -6,
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
