import { createThemedStyles, Illustration, PressableScale, Text } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { countFlower, type Flower } from '../rules/catalog';
import { canAddStem, getAvailableCount } from '../rules/reducer';
import type { GameProps } from '../useGame';
import { SCENE_FONT_SCALE } from './layoutStyles';

const DRAG_ACTIVATION_DISTANCE = 10;

/** Adds a stem on a tap, or on a drag that ends above the button. */
export function FlowerButton({ dispatch, flower, game }: GameProps & { flower: Flower }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [dragOffset] = useState(() => new Animated.ValueXY());
  const [isDragging, setIsDragging] = useState(false);
  const name = t(`flowerShop.flowers.${flower}`);
  const stock = getAvailableCount(game, flower);
  const selectedCount = countFlower(game.bouquet, flower);
  const isEnabled = canAddStem(game, flower);
  const addStem = () => dispatch({ type: 'addStem', flower });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetY(-DRAG_ACTIVATION_DISTANCE)
    .onStart(() => setIsDragging(true))
    .onUpdate(event => dragOffset.setValue({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.y < 0) addStem();
    })
    .onFinalize(() => {
      dragOffset.setValue({ x: 0, y: 0 });
      // A browser sends a click after the release, which must not add a second stem.
      setTimeout(() => setIsDragging(false), 0);
    });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-x">
      <View collapsable={false} style={styles.container}>
        <PressableScale
          aria-label={t('flowerShop.order.addStem', { flower: name, stock })}
          disabled={!isEnabled}
          style={[styles.button, selectedCount > 0 && styles.selected]}
          onPress={isDragging ? undefined : addStem}
        >
          <Animated.View style={[styles.flower, { transform: dragOffset.getTranslateTransform() }]}>
            <Illustration name={`flower-${flower}`} style={!isEnabled && styles.unavailable} />
          </Animated.View>
          <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} numberOfLines={1} variant="caption">
            {name}
          </Text>
          <Text color="textSubtle" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="micro">
            {t('flowerShop.stock', { stock })}
          </Text>
          {selectedCount > 0 && (
            <View style={styles.count}>
              <Text color="surface" maxFontSizeMultiplier={SCENE_FONT_SCALE} variant="micro">
                {selectedCount}
              </Text>
            </View>
          )}
        </PressableScale>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  container: { flex: 1 },
  button: {
    alignItems: 'center',
    paddingVertical: spacing[1],
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.focus, backgroundColor: colors.accentSurface },
  flower: { pointerEvents: 'none' },
  unavailable: { opacity: 0.4 },
  count: {
    position: 'absolute',
    right: -5,
    top: -9,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentText,
  },
}));
