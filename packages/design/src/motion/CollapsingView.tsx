import { useRef, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { motion } from '../theme/tokens';
import { easing, useAnimatedValue } from './animation';
import { useReducedMotion } from './useReducedMotion';

/** Follows a decrease in the height of its children with an animation, from the top edge. */
export function CollapsingView({ children }: { children: ReactNode }) {
  const minHeight = useAnimatedValue(0);
  const contentHeightRef = useRef(0);
  const isReducedMotion = useReducedMotion();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < contentHeightRef.current) {
      Animated.timing(minHeight, {
        toValue: layout.height,
        duration: motion.duration.slow,
        easing,
        // The native driver cannot animate layout properties.
        useNativeDriver: false,
      }).start();
    } else {
      minHeight.setValue(layout.height);
    }
    contentHeightRef.current = layout.height;
  }

  return (
    <Animated.View style={[styles.container, !isReducedMotion && { minHeight }]}>
      <View onLayout={handleLayout}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
});
