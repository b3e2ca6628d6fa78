import {
  CardFace,
  createTiming,
  Illustration,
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
  const isAnimated = flipDelayMs !== undefined && !isReducedMotion;
  const progress = useAnimatedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    const timer = setTimeout(
      () => createTiming(progress, 1, motion.duration.slow).start(),
      flipDelayMs
    );
    return () => clearTimeout(timer);
  }, [flipDelayMs, progress]);

  // Opacity swaps the sides halfway, when both are edge-on.
  function buildSideStyle(angles: string[], opacities: number[]) {
    const inputRange = [0, 0.5, 0.5, 1];
    return {
      opacity: progress.interpolate({ inputRange, outputRange: opacities }),
      transform: [
        { perspective: PERSPECTIVE },
        { rotateY: progress.interpolate({ inputRange: [0, 1], outputRange: angles }) },
      ],
    };
  }

  return (
    <View>
      <Animated.View style={buildSideStyle(['-180deg', '0deg'], [0, 0, 1, 1])}>
        <CardFace {...card.face} name={card.name} reversed={card.reversed} width={width} />
      </Animated.View>
      <Animated.View
        style={[StyleSheet.absoluteFill, buildSideStyle(['0deg', '180deg'], [1, 1, 0, 0])]}
      >
        <Illustration name="card-back" width={width} />
      </Animated.View>
    </View>
  );
}
