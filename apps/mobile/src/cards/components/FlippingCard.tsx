import {
  CardFace,
  createTiming,
  Illustration,
  interpolateProgress,
  motion,
  useAnimatedValue,
  useReducedMotion,
} from '@xomnho/design';
import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { DrawnCard } from '../spreads';

const PERSPECTIVE = 800;

interface FlippingCardProps {
  card: DrawnCard;
  width: number;
  /** Starts face down and flips after this delay; without it, the card starts face up. */
  flipDelayMs?: number;
}

export function FlippingCard({ card, width, flipDelayMs }: FlippingCardProps) {
  const isReducedMotion = useReducedMotion();
  const progress = useAnimatedValue(flipDelayMs === undefined ? 1 : 0);
  const duration = isReducedMotion ? motion.duration.fast : motion.duration.slow;

  useEffect(() => {
    if (flipDelayMs === undefined) return undefined;
    const timer = setTimeout(() => createTiming(progress, 1, duration).start(), flipDelayMs);
    return () => clearTimeout(timer);
  }, [duration, flipDelayMs, progress]);

  // The opacity changes at a progress of 0.5, where the side is rotated by 90 degrees.
  function buildFlipStyle(angles: string[], opacities: number[]) {
    return {
      opacity: progress.interpolate({ inputRange: [0, 0.5, 0.5, 1], outputRange: opacities }),
      transform: [
        { perspective: PERSPECTIVE },
        { rotateY: progress.interpolate({ inputRange: [0, 1], outputRange: angles }) },
      ],
    };
  }

  const faceStyle = isReducedMotion ? null : buildFlipStyle(['-180deg', '0deg'], [0, 0, 1, 1]);
  const backStyle = isReducedMotion
    ? { opacity: interpolateProgress(progress, 1, 0) }
    : buildFlipStyle(['0deg', '180deg'], [1, 1, 0, 0]);

  return (
    <View>
      <Animated.View style={faceStyle}>
        <CardFace {...card.face} name={card.name} reversed={card.reversed} width={width} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
        <Illustration name="card-back" width={width} />
      </Animated.View>
    </View>
  );
}
