import { useEffect } from 'react';
import type { Animated } from 'react-native';

import { motion } from '../theme/tokens';
import { createTiming, useAnimatedValue } from './animation';
import { useReducedMotion } from './useReducedMotion';

/** Returns a value that starts at `initialValue` and animates to each new `targetValue`. */
export function useAnimatedTarget(
  targetValue: number,
  duration: number,
  initialValue = targetValue
): Animated.Value {
  const value = useAnimatedValue(initialValue);
  const effectiveDuration = useReducedMotion() ? motion.duration.fast : duration;

  useEffect(() => {
    const animation = createTiming(value, targetValue, effectiveDuration);
    animation.start();
    return () => animation.stop();
  }, [effectiveDuration, targetValue, value]);

  return value;
}
