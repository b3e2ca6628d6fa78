import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../motion/useReducedMotion';
import { motion } from '../theme/tokens';

/** Rises from 0 to 1 after the mount, and is always 1 under Reduce Motion. */
export function useGrowthFraction(): number {
  const isReducedMotion = useReducedMotion();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => setFraction(value));
    // The native driver cannot animate the dash pattern of an SVG stroke.
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: motion.duration.slow,
      easing: Easing.bezier(...motion.easing),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion]);

  return isReducedMotion ? 1 : fraction;
}
