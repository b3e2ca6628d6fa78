import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GrowInView } from '../motion/GrowInView';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';
import { getFraction } from './getFraction';

export interface ProgressProps {
  value: number;
  maximum?: number;
  tone?: ToneName;
  trackColor?: ColorRole;
  /** The accessible name. */
  label?: string;
}

interface ProgressBarProps extends ProgressProps {
  /** Position of a tick, in the unit of `value`. */
  marker?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  maximum = 1,
  tone = 'accent',
  trackColor = 'track',
  label,
  marker,
  style,
}: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const percent = getFraction(value, maximum) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      {percent > 0 && (
        <GrowInView
          origin="left"
          style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]}
        />
      )}
      {marker !== undefined && (
        <View style={[styles.marker, { left: `${getFraction(marker, maximum) * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 10, borderRadius: 5 },
  fill: { height: '100%', minWidth: 10, borderRadius: 5 },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textMuted,
  },
}));
