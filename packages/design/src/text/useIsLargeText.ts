import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.3;

/** True when the system text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
