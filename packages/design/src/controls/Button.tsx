import { ActivityIndicator } from 'react-native';

import { PressableScale, type PressableScaleProps } from '../motion/PressableScale';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { getForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

type ButtonVariant = 'primary' | 'secondary' | 'premium' | 'danger' | 'link';

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Label colour of the `link` variant. */
  tone?: ToneName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  secondary: 'text',
  premium: 'onPremium',
  danger: 'danger',
  link: 'accentText',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  tone,
  compact,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const isLink = variant === 'link';
  const foreground = disabled
    ? ({ color: 'textSubtle' } as const)
    : { color: LABEL_COLORS[variant], tone };

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, foreground)} />}
      {icon && !loading && (
        <Icon icon={icon} size={isLink ? 16 : 20} strokeWidth={2.4} {...foreground} />
      )}
      <Text
        variant={isLink ? 'label' : 'button'}
        align="center"
        style={styles.label}
        {...foreground}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  button: {
    minHeight: size.button,
    paddingHorizontal: spacing[3],
    paddingVertical: spacing[1],
    borderRadius: radius.md,
    borderBottomWidth: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[2],
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing[4] },
  primary: { backgroundColor: colors.accent, borderColor: colors.accentEdge },
  secondary: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceStrong },
  premium: { backgroundColor: colors.premium, borderColor: colors.premiumEdge },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerFill },
  link: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    paddingHorizontal: spacing[2],
    borderBottomWidth: 0,
    gap: spacing[1],
  },
  disabled: { backgroundColor: colors.surfaceStrong, borderColor: colors.surfaceStrong },
  label: { flexShrink: 1 },
}));
