import { spacing } from '@xomnho/design';
import { StyleSheet } from 'react-native';

/** Text over the artwork has a fixed area, so it scales less than the text of the panel. */
export const SCENE_FONT_SCALE = 1.2;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[1] },
});
