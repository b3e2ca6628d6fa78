import { FadeInView, Illustration, motion, radius, spacing } from '@xomnho/design';
import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';

import type { Decoration } from '../rules/catalog';
import { getCurrentOrder, type Game } from '../rules/state';
import { OrderBubble } from './OrderBubble';

/** The area in which the artwork has a scale of 1. It includes the lanterns. */
const FULL_SIZE = { width: 390, height: 384 };
const STALL_WIDTH = 264;
const CUSTOMER_WIDTH = 120;

/** Relative to the stall. */
const DECORATION_POSITIONS: Record<Decoration, ViewStyle> = {
  chime: { left: '12%', top: '20%' },
  jar: { left: '0%', top: '82%' },
  star: { left: '70%', top: '22%' },
  cat: { left: '15%', top: '-17%' },
};

/** Fills the height that the header and the panel leave, and scales the artwork to fit it. */
export function MarketScene({ game }: { game: Game }) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const order = getCurrentOrder(game);
  const scale = layout
    ? Math.min(layout.width / FULL_SIZE.width, layout.height / FULL_SIZE.height)
    : 0;

  return (
    <View style={styles.scene} onLayout={event => setLayout(event.nativeEvent.layout)}>
      <Illustration name="night-market" style={styles.backdrop} width="100%" />
      <Illustration name="market-lanterns" style={styles.lanterns} width="100%" />
      <View style={styles.stall}>
        <Illustration name="market-stall" width={STALL_WIDTH * scale} />
        {game.decorations.map(decoration => (
          <Illustration
            key={decoration}
            name={`decoration-${decoration}`}
            style={[styles.decoration, DECORATION_POSITIONS[decoration]]}
            width="18%"
          />
        ))}
      </View>
      <View style={styles.customerColumn}>
        {order && (
          <FadeInView
            key={game.night.orderIndex}
            duration={motion.duration.slow}
            style={styles.customer}
          >
            <OrderBubble order={order} />
            <Illustration name={`customer-${order.customer}`} width={CUSTOMER_WIDTH * scale} />
          </FadeInView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: spacing[2],
  },
  // The backdrop extends under the rounded corners of the panel.
  backdrop: { position: 'absolute', left: 0, bottom: -radius.lg },
  lanterns: { position: 'absolute', left: 0, top: 0 },
  stall: { marginHorizontal: 'auto' },
  decoration: { position: 'absolute' },
  customerColumn: { width: '32%', paddingRight: spacing[1] },
  customer: { alignItems: 'center', gap: spacing[1] },
});
