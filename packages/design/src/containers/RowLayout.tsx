import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../text/Icon';
import { spacing } from '../theme/tokens';

export interface RowProps {
  onPress?: () => void;
  disabled?: boolean;
  chevron?: boolean;
  /** Controls sit outside the pressable area, so screen readers can focus them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Replaces the `button` role of a pressable row. */
  role?: 'radio' | 'checkbox';
  'aria-checked'?: boolean;
  'aria-label'?: string;
  testID?: string;
}

interface RowLayoutProps extends RowProps {
  minHeight: number;
  children: ReactNode;
}

export function RowLayout({
  onPress,
  disabled,
  chevron,
  leadingControl,
  trailingControl,
  minHeight,
  children,
  ...viewProps
}: RowLayoutProps) {
  const content = (
    <>
      {children}
      {chevron && <Icon icon={ChevronRight} size={18} color="textSubtle" />}
    </>
  );
  const contentStyle = [styles.row, styles.content, { minHeight }];

  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Pressable
          role="button"
          {...viewProps}
          disabled={disabled}
          onPress={onPress}
          style={({ pressed }) => [contentStyle, (pressed || disabled) && styles.dimmed]}
        >
          {content}
        </Pressable>
      ) : (
        <View {...viewProps} style={contentStyle}>
          {content}
        </View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  content: { flex: 1, paddingVertical: 6 },
  dimmed: { opacity: 0.6 },
});
