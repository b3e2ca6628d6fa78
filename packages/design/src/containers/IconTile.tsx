import { View } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

interface IconTileProps {
  icon: IconComponent;
  tone: ToneName;
  size?: number;
  selected?: boolean;
}

export function IconTile({ icon, tone, size = 40, selected }: IconTileProps) {
  const { surface, fill, strong } = useTheme().tones[tone];
  return (
    <View
      style={[
        {
          width: size,
          height: size,
          borderRadius: Math.round(size * 0.35),
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: surface,
        },
        selected && { backgroundColor: fill, borderWidth: 2, borderColor: strong },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.52)}
        color="onFill"
        tone={selected ? undefined : tone}
      />
    </View>
  );
}
