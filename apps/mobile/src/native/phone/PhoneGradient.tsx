import type { GradientProps } from '@xomnho/design';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/** Childless, because the library lays out children incorrectly under the New Architecture. */
export function PhoneGradient(props: GradientProps) {
  return <LinearGradient {...props} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}
