import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../text/Text';
import { spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as a subtle caption. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailing, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="button" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textSubtle">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    paddingHorizontal: spacing[1],
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[2],
  },
  title: { flexShrink: 1 },
});
