import { useEffect } from 'react';
import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { USE_NATIVE_DRIVER, useAnimatedValue } from '../motion/animation';
import { useReducedMotion } from '../motion/useReducedMotion';
import { useTheme } from '../theme/ThemeProvider';

const PULSE_DURATION_MS = 1200;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 14, radius = 8, style }: SkeletonProps) {
  const backgroundColor = useTheme().colors.skeleton;
  const progress = useAnimatedValue(0);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: USE_NATIVE_DRIVER,
      })
    );
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor, opacity }, style]}
    />
  );
}
