import { Animated, View } from 'react-native';

import { interpolateProgress } from '../motion/animation';
import { PressableScale } from '../motion/PressableScale';
import { useAnimatedTarget } from '../motion/useAnimatedTarget';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../theme/tokens';

export interface ToggleProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The accessible name. */
  label: string;
  disabled?: boolean;
}

export function Switch({ checked, onChange, label, disabled }: ToggleProps) {
  const styles = useStyles();
  const progress = useAnimatedTarget(checked ? 1 : 0, motion.duration.fast);
  const translateX = interpolateProgress(progress, 0, 20);
  return (
    <PressableScale
      role="switch"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, size }) => ({
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.borderStrong },
  checkedTrack: { backgroundColor: colors.focus },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.switchThumb },
}));
