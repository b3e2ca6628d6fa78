import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { size } from '../theme/tokens';
import { RowLayout, type RowProps } from './RowLayout';

interface FieldRowProps extends RowProps {
  label: string;
  icon?: IconComponent;
  value?: ReactNode;
}

export function FieldRow({ label, icon, value, ...rowProps }: FieldRowProps) {
  return (
    <RowLayout minHeight={size.denseRow} chevron={Boolean(rowProps.onPress)} {...rowProps}>
      {icon && <Icon icon={icon} color="textSubtle" />}
      <Text variant="footnote" color="textMuted" style={value ? styles.label : styles.soleLabel}>
        {label}
      </Text>
      {value ? (
        <View style={styles.value}>
          {typeof value === 'string' ? (
            <Text variant="bodyStrong" align="right" numberOfLines={2}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      ) : null}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '35%' },
  soleLabel: { flex: 1 },
  value: { flex: 1, alignItems: 'flex-end' },
});
