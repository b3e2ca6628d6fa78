import { useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { motion } from '../theme/tokens';

export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const easing = Easing.bezier(...motion.easing);

export function createTiming(
  value: Animated.Value,
  toValue: number,
  duration: number
): Animated.CompositeAnimation {
  return Animated.timing(value, { toValue, duration, easing, useNativeDriver: USE_NATIVE_DRIVER });
}

export function useAnimatedValue(initialValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  return value;
}

/** Maps a `progress` of 0 to 1 onto the range `from` to `to`. */
export function interpolateProgress(progress: Animated.Value, from: number, to: number) {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}
