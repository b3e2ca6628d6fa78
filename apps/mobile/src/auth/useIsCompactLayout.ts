import { useIsLargeText } from '@xomnho/design';
import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 760;

/** True when the full-size artwork would push the form out of view. */
export function useIsCompactLayout(): boolean {
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  return useIsLargeText() || isShortWindow;
}
