import type { ReactNode } from 'react';

import { PressableScale, type PressableScaleProps } from '../motion/PressableScale';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/createThemedStyles';

interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  /** When defined, the role is `radio` instead of `button`. */
  selected?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  selected,
  icon,
  leading,
  trailing,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...pressableProps}
      style={[
        styles.chip,
        selected && styles.selected,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      {icon && <Icon icon={icon} size={18} color="accentText" />}
      <Text
        variant="label"
        color={selected ? 'accentText' : 'text'}
        style={[styles.label, Boolean(trailing) && styles.expandedLabel]}
      >
        {label}
      </Text>
      {trailing}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, size, spacing }) => ({
  chip: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: size.touchTarget / 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[2],
  },
  selected: { backgroundColor: colors.accentSurface, borderColor: colors.focus },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
  expandedLabel: { flexGrow: 1 },
}));
