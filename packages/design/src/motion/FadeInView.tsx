import { Animated, type ViewProps } from 'react-native';

import { motion } from '../theme/tokens';
import { interpolateProgress } from './animation';
import { useAnimatedTarget } from './useAnimatedTarget';
import { useReducedMotion } from './useReducedMotion';

interface FadeInViewProps extends ViewProps {
  duration?: number;
}

export function FadeInView({
  duration = motion.duration.base,
  style,
  ...viewProps
}: FadeInViewProps) {
  const opacity = useAnimatedTarget(1, duration, 0);
  const translateY = interpolateProgress(opacity, useReducedMotion() ? 0 : 8, 0);
  return <Animated.View {...viewProps} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
