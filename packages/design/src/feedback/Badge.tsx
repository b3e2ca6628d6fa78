import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import type { ForegroundProps } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { ToneName } from '../theme/tones';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  /** `surface` is for use on a tinted panel. */
  variant?: 'tinted' | 'surface' | 'filled';
  icon?: IconComponent;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'accent',
  variant = 'tinted',
  icon,
  large,
  style,
}: BadgeProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = {
    tinted: tones[tone].surface,
    surface: colors.surface,
    filled: tones[tone].fill,
  }[variant];
  const foreground: ForegroundProps = variant === 'filled' ? { color: 'onFill' } : { tone };
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} size={large ? 16 : 13} strokeWidth={2.4} {...foreground} />}
      <Text variant={large ? 'label' : 'micro'} style={styles.label} {...foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: spacing[2],
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[1],
  },
  large: { minHeight: 32, paddingHorizontal: spacing[3], gap: 6 },
  label: { flexShrink: 1 },
});
