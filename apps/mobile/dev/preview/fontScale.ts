import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * react-native-web always reports a fontScale of 1. This reports the browser's default font size
 * instead, so that the layouts for large text can be seen in the preview.
 */
export function reportBrowserFontScale(): void {
  const fontSize = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = dimension => ({
    ...getDimensions(dimension),
    fontScale: fontSize / DEFAULT_FONT_SIZE_PX,
  });
}
