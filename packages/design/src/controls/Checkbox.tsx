import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { PressableScale } from '../motion/PressableScale';
import { Icon } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { getForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';
import type { ToggleProps } from './Switch';

const INDICATOR_SIZE = 26;

interface CheckIndicatorProps {
  checked: boolean;
  tone?: ToneName;
}

/** The circle alone, for a card or row that is itself the control. */
export function CheckIndicator({ checked, tone }: CheckIndicatorProps) {
  const styles = useStyles();
  const color = getForegroundColor(useTheme(), { color: 'focus', tone });
  return (
    <View style={[styles.indicator, checked && { backgroundColor: color, borderColor: color }]}>
      {checked && <Icon icon={Check} size={16} strokeWidth={3} color="surface" />}
    </View>
  );
}

export function Checkbox({
  checked,
  onChange,
  label,
  disabled,
  tone,
}: ToggleProps & CheckIndicatorProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <CheckIndicator checked={checked} tone={tone} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, size }) => {
  const targetPadding = (size.touchTarget - INDICATOR_SIZE) / 2;
  return {
    target: { padding: targetPadding, marginHorizontal: -targetPadding },
    disabled: { opacity: 0.5 },
    indicator: {
      width: INDICATOR_SIZE,
      height: INDICATOR_SIZE,
      borderRadius: INDICATOR_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
