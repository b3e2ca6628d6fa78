import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { MAX_FONT_SCALE, spacing, typography } from '../theme/tokens';
import type { ToneName } from '../theme/tones';

interface DisclaimerProps extends Pick<ViewProps, 'role' | 'style'> {
  message: string;
  icon?: IconComponent;
  tone?: ToneName;
}

export function Disclaimer({ message, icon = Info, tone, role, style }: DisclaimerProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View role={role} style={[styles.row, style]}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon icon={icon} size={14 * fontScale} color="textSubtle" tone={tone} />
      </View>
      <Text variant="caption" color="textSubtle" tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing[1] },
  icon: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
