import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FadeInView } from '../motion/FadeInView';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';
import { getFraction } from './getFraction';
import type { ProgressProps } from './ProgressBar';
import { useGrowthFraction } from './useGrowthFraction';

const SEGMENT_GAP = 3;
const MIN_DASH_LENGTH = 0.1;

interface DonutSegment {
  value: number;
  tone: ToneName;
}

interface RingProps {
  size?: number;
  strokeWidth?: number;
  /** The accessible description of the data. */
  label?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

interface DonutChartProps extends RingProps {
  segments: readonly DonutSegment[];
  /** The value of a full circle; defaults to the sum of the segments. */
  total?: number;
  trackColor?: ColorRole;
}

function sumValues(segments: readonly DonutSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

export function DonutChart({
  segments,
  total,
  trackColor,
  size = 116,
  strokeWidth = 13,
  label,
  children,
}: DonutChartProps) {
  const { colors, motion, tones } = useTheme();
  const growthFraction = useGrowthFraction();
  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circleProps.r;
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const hasTrack = trackColor !== undefined || visibleSegments.length === 0;
  // Round caps extend each dash by half the stroke width at both ends.
  const gapLength = visibleSegments.length > 1 ? strokeWidth + SEGMENT_GAP : 0;
  const getArcLength = (value: number) =>
    getFraction(value, total ?? sumValues(visibleSegments)) * circumference * growthFraction;

  return (
    <FadeInView
      duration={motion.duration.slow}
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        {hasTrack && <Circle {...circleProps} stroke={colors[trackColor ?? 'track']} />}
        {visibleSegments.map((segment, index) => (
          <Circle
            key={index}
            {...circleProps}
            stroke={tones[segment.tone].fill}
            strokeLinecap="round"
            strokeDasharray={[
              Math.max(getArcLength(segment.value) - gapLength, MIN_DASH_LENGTH),
              circumference * 2,
            ]}
            strokeDashoffset={
              -getArcLength(sumValues(visibleSegments.slice(0, index))) -
              Math.min(gapLength, getArcLength(segment.value)) / 2
            }
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth }]}>
        {children}
      </View>
    </FadeInView>
  );
}

export function ProgressRing({
  value,
  maximum = 1,
  tone = 'accent',
  trackColor = 'track',
  size = 96,
  strokeWidth = 9,
  ...ringProps
}: ProgressProps & RingProps) {
  return (
    <DonutChart
      segments={[{ value, tone }]}
      total={maximum}
      trackColor={trackColor}
      size={size}
      strokeWidth={strokeWidth}
      {...ringProps}
    />
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
