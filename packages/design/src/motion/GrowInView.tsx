import { Animated, type ViewProps } from 'react-native';

import { motion } from '../theme/tokens';
import { useAnimatedTarget } from './useAnimatedTarget';
import { useReducedMotion } from './useReducedMotion';

interface GrowInViewProps extends ViewProps {
  /** The edge that stays fixed. */
  origin: 'bottom' | 'left';
}

/** Scales a bar from zero to its laid-out length on mount, or fades it in under Reduce Motion. */
export function GrowInView({ origin, style, ...viewProps }: GrowInViewProps) {
  const progress = useAnimatedTarget(1, motion.duration.slow, 0);
  const animatedStyle = useReducedMotion()
    ? { opacity: progress }
    : {
        transform: [origin === 'left' ? { scaleX: progress } : { scaleY: progress }],
        transformOrigin: origin,
      };
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
