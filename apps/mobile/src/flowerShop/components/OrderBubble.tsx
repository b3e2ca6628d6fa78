import { createThemedStyles, Illustration, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countFlower, listDistinctFlowers } from '../rules/catalog';
import type { Order } from '../rules/state';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

export function OrderBubble({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <View style={styles.tail} />
      <Text align="center" maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="leisure" variant="micro">
        {t('flowerShop.order.title', { name: t(`flowerShop.customers.${order.customer}`) })}
      </Text>
      <View aria-hidden style={layoutStyles.wrappingRow}>
        {listDistinctFlowers(order.stems).map(flower => (
          <View key={flower} style={layoutStyles.wrappingRow}>
            <Illustration name={`flower-${flower}`} width={28} />
            <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="button">
              {countFlower(order.stems, flower)}
            </Text>
          </View>
        ))}
      </View>
      <View style={layoutStyles.wrappingRow}>
        <Illustration name="coin" width={16} />
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} tone="premium" variant="label">
          {t('flowerShop.order.budget', { coins: order.budget })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bubble: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing[1],
    paddingVertical: spacing[2],
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  tail: {
    position: 'absolute',
    bottom: -6,
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
