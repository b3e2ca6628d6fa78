import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion/PressableScale';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
  /** For use on a tinted panel: the selected segment takes the tone's `fill`. */
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  tone,
  style,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const styles = useStyles();
  const hasTwoColumns = useIsLargeText() && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const selectedStyle = tone ? { backgroundColor: theme.tones[tone].fill } : styles.selected;
  const selectedColor = tone ? 'onFill' : 'text';

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        hasTwoColumns && styles.wrappingTrack,
        tone && styles.tintedTrack,
        style,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidthTarget]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, size, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing[1],
    borderRadius: size.touchTarget / 2,
    backgroundColor: colors.track,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  halfWidthTarget: { flexBasis: '50%' },
  tintedTrack: { backgroundColor: colors.surface },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: size.touchTarget,
    paddingVertical: spacing[1],
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing[2],
    borderRadius: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.sm.boxShadow,
  },
  label: { flexShrink: 1 },
}));
