import { useCallback } from 'react';
import { Animated } from 'react-native';

import { motion } from '../theme/tokens';
import { createTiming, useAnimatedValue } from './animation';
import { useReducedMotion } from './useReducedMotion';

const SHAKE_OFFSETS = [-4, 4, -4, 4, 0];

/** Apply `shakeStyle` to an `Animated.View`. */
export function useShake() {
  const translateX = useAnimatedValue(0);
  const isReducedMotion = useReducedMotion();

  const startShake = useCallback(() => {
    if (isReducedMotion) return;
    const stepDuration = motion.duration.base / SHAKE_OFFSETS.length;
    Animated.sequence(
      SHAKE_OFFSETS.map(offset => createTiming(translateX, offset, stepDuration))
    ).start();
  }, [isReducedMotion, translateX]);

  return { shakeStyle: { transform: [{ translateX }] }, startShake };
}
