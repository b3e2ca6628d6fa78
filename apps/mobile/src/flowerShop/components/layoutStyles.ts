import { spacing } from '@xomnho/design';
import { StyleSheet } from 'react-native';

/** The game does not scroll as a whole, so text in a fixed area scales less than other text. */
export const SCENE_FONT_SCALE = 1.2;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  panel: { gap: spacing[2], paddingTop: spacing[3] },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[2],
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[1] },
});
