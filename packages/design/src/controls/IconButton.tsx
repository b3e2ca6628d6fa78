import { ActivityIndicator } from 'react-native';

import { PressableScale, type PressableScaleProps } from '../motion/PressableScale';
import { Icon, type IconComponent } from '../text/Icon';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';

type IconButtonVariant = 'surface' | 'plain' | 'muted' | 'primary' | 'danger';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  size?: number;
  loading?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorRole> = {
  surface: 'text',
  plain: 'textMuted',
  muted: 'textMuted',
  primary: 'onAccent',
  danger: 'danger',
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = 44,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = ICON_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={22} color={color} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  button: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.sm.boxShadow },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.dangerSurface },
  disabled: { opacity: 0.4 },
}));
