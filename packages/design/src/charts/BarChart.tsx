import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { FadeInView } from '../motion/FadeInView';
import { GrowInView } from '../motion/GrowInView';
import { PressableScale } from '../motion/PressableScale';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { size, typography } from '../theme/tokens';
import type { ToneName } from '../theme/tones';
import { getFraction } from './getFraction';

const BAR_RADIUS = 10;
const MIN_BAR_HEIGHT = 4;

interface BarDatum {
  label: string;
  value: number;
  /** Formatted value, shown above the bar. */
  valueLabel?: string;
  highlighted?: boolean;
  'aria-label'?: string;
  onPress?: () => void;
}

interface BarChartProps {
  bars: readonly BarDatum[];
  tone: ToneName;
  /** Height of the tallest bar. */
  height?: number;
}

export function BarChart({ bars, tone, height = 104 }: BarChartProps) {
  const { motion, tones } = useTheme();
  const maximum = Math.max(...bars.map(bar => bar.value));

  return (
    <FadeInView duration={motion.duration.slow} style={styles.chart}>
      {bars.map((bar, index) => {
        const Column = bar.onPress ? PressableScale : View;
        const textProps = {
          color: 'textSubtle',
          tone: bar.highlighted ? tone : undefined,
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
        } as const;
        const barHeight = Math.max(getFraction(bar.value, maximum) * height, MIN_BAR_HEIGHT);
        return (
          <Column
            key={index}
            accessible
            aria-label={bar['aria-label']}
            {...(bar.onPress && { role: 'button', onPress: bar.onPress })}
            style={styles.column}
          >
            <Text variant="micro" style={styles.valueLabel} {...textProps}>
              {bar.valueLabel}
            </Text>
            <GrowInView origin="bottom" style={styles.bar}>
              <Svg width="100%" height={barHeight}>
                <Rect
                  width="100%"
                  height={barHeight}
                  rx={Math.min(BAR_RADIUS, barHeight / 2)}
                  fill={bar.highlighted ? tones[tone].strong : tones[tone].fill}
                  opacity={bar.highlighted ? 0.8 : 0.5}
                />
              </Svg>
            </GrowInView>
            <Text
              variant={bar.highlighted ? 'label' : 'caption'}
              style={styles.label}
              {...textProps}
            >
              {bar.label}
            </Text>
          </Column>
        );
      })}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: {
    flex: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  bar: { width: 30, maxWidth: '80%' },
  valueLabel: { fontFamily: typography.heading.fontFamily },
  label: { lineHeight: typography.label.lineHeight },
});
