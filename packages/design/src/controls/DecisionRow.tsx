import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../text/useIsLargeText';
import { spacing } from '../theme/tokens';

interface DecisionRowProps {
  /** The dismissing button, then the confirming button. */
  children: [ReactNode, ReactNode];
  style?: StyleProp<ViewStyle>;
}

/** At large text sizes, the confirming button moves above the other when both do not fit. */
export function DecisionRow({ children: [dismissButton, confirmButton], style }: DecisionRowProps) {
  const isLargeText = useIsLargeText();
  const columnStyle = isLargeText ? styles.contentSizedColumn : styles.proportionalColumn;
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow, style]}>
      <View style={[columnStyle, styles.dismissColumn]}>{dismissButton}</View>
      <View style={[columnStyle, styles.confirmColumn]}>{confirmButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing[2] },
  wrappingRow: { flexWrap: 'wrap-reverse' },
  proportionalColumn: { flexBasis: 0 },
  contentSizedColumn: { maxWidth: '100%' },
  dismissColumn: { flexGrow: 2 },
  confirmColumn: { flexGrow: 3 },
});
