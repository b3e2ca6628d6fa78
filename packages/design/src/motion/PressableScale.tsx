import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion } from '../theme/tokens';
import { createTiming, interpolateProgress, useAnimatedValue } from './animation';
import { useReducedMotion } from './useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableScale({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps) {
  const progress = useAnimatedValue(0);
  const pressStyle = useReducedMotion()
    ? { opacity: interpolateProgress(progress, 1, 0.7) }
    : { transform: [{ scale: interpolateProgress(progress, 1, motion.pressScale) }] };

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        createTiming(progress, 1, motion.duration.fast).start();
        onPressIn?.(event);
      }}
      onPressOut={event => {
        createTiming(progress, 0, motion.duration.fast).start();
        onPressOut?.(event);
      }}
      style={[pressStyle, style]}
    />
  );
}
