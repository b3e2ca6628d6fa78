import { Image } from 'expo-image';
import { useEffect } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { createTiming, USE_NATIVE_DRIVER, useAnimatedValue } from '../motion/animation';
import { useReducedMotion } from '../motion/useReducedMotion';
import { motion } from '../theme/tokens';
import type { AssistantKey } from '../theme/tones';
import { characterSources, type Expression } from './characterSources';

const JUMP_HEIGHT = 8;

export interface CharacterAppearance {
  assistantKey: AssistantKey;
  expression?: Expression;
}

interface CharacterProps extends CharacterAppearance {
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Character({
  assistantKey,
  expression = 'happy',
  size = 56,
  style,
}: CharacterProps) {
  const translateY = useAnimatedValue(0);
  const shouldJump = !useReducedMotion() && expression === 'celebrating';

  useEffect(() => {
    if (!shouldJump) return undefined;
    const jump = Animated.sequence([
      createTiming(translateY, -JUMP_HEIGHT, motion.duration.fast),
      Animated.spring(translateY, {
        ...motion.spring,
        toValue: 0,
        useNativeDriver: USE_NATIVE_DRIVER,
      }),
    ]);
    jump.start();
    return () => translateY.setValue(0);
  }, [shouldJump, translateY]);

  return (
    <Animated.View aria-hidden style={[{ transform: [{ translateY }] }, style]}>
      <Image
        source={characterSources[assistantKey][expression]}
        contentFit="contain"
        transition={motion.duration.fast}
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}
