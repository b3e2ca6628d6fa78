import { IconTile, spacing, Text, type IconComponent, type ToneName } from '@xomnho/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CardHeaderProps {
  icon: IconComponent;
  tone: ToneName;
  title: string;
  /** Follows the title, or wraps below it. */
  children?: ReactNode;
}

export function CardHeader({ icon, tone, title, children }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[1],
  },
  titleGroup: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing[2] },
  title: { flexShrink: 1 },
});
