import {
  createThemedStyles,
  createTiming,
  FadeInView,
  motion,
  useAnimatedValue,
  useReducedMotion,
  useTheme,
  type AssistantKey,
} from '@xomnho/design';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Bubble, CharacterRow } from './AssistantBubble';

// The opacity of each dot at the four points of one cycle.
const DOT_OPACITIES = [
  [1, 0.4, 0.7, 1],
  [0.7, 1, 0.4, 0.7],
  [0.4, 0.7, 1, 0.4],
];

export function TypingIndicator({ assistantKey }: { assistantKey: AssistantKey }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const phase = useAnimatedValue(0);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const loop = Animated.loop(
      Animated.sequence([1, 2, 3].map(step => createTiming(phase, step, motion.duration.slow)))
    );
    loop.start();
    return () => loop.stop();
  }, [isReducedMotion, phase]);

  return (
    <FadeInView
      accessible
      role="progressbar"
      aria-label={t('chat.typing', { name: t(`assistants.${assistantKey}.name`) })}
      style={styles.indicator}
    >
      <CharacterRow assistantKey={assistantKey} expression="thinking">
        <Bubble>
          <View style={styles.dots}>
            {DOT_OPACITIES.map((outputRange, index) => (
              <Animated.View
                key={index}
                style={[
                  styles.dot,
                  {
                    backgroundColor: tones[assistantKey].strong,
                    opacity: phase.interpolate({ inputRange: [0, 1, 2, 3], outputRange }),
                  },
                ]}
              />
            ))}
          </View>
        </Bubble>
      </CharacterRow>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  dot: { borderRadius: radius.full, height: 8, width: 8 },
  dots: { flexDirection: 'row', gap: spacing[1], paddingBottom: 8, paddingTop: 10 },
  indicator: { paddingTop: spacing[3] },
}));
