import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { getForegroundColor, type ForegroundProps } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type IconComponent = LucideIcon;

interface IconProps extends ForegroundProps {
  icon: IconComponent;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, strokeWidth, color, tone }: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={getForegroundColor(theme, { color, tone })}
        strokeWidth={strokeWidth ?? theme.size.iconStrokeWidth}
      />
    </View>
  );
}
