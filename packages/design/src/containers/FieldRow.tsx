import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { size, spacing } from '../theme/tokens';
import { RowLayout, type RowProps } from './RowLayout';

interface FieldRowProps extends RowProps {
  label: string;
  icon?: IconComponent;
  value?: ReactNode;
}

/** The value is beside the label, or below it at large text sizes. */
export function FieldRow({ label, icon, value, ...rowProps }: FieldRowProps) {
  const isInline = !useIsLargeText() && Boolean(value);
  return (
    <RowLayout minHeight={size.denseRow} chevron={Boolean(rowProps.onPress)} {...rowProps}>
      {icon && <Icon icon={icon} color="textSubtle" />}
      <View style={isInline ? styles.inlineBody : styles.stackedBody}>
        <Text variant="footnote" color="textMuted" style={isInline && styles.inlineLabel}>
          {label}
        </Text>
        {value ? (
          <View style={isInline ? styles.inlineValue : styles.stackedValue}>
            {typeof value === 'string' ? (
              <Text
                variant="bodyStrong"
                align={isInline ? 'right' : 'left'}
                numberOfLines={isInline ? 2 : 4}
              >
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        ) : null}
      </View>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  inlineLabel: { maxWidth: '42%' },
  inlineValue: { flex: 1, alignItems: 'flex-end' },
  stackedBody: { flex: 1 },
  stackedValue: { alignItems: 'flex-start' },
});
