import beVietnamProMedium from '@xomnho/design/assets/fonts/BeVietnamPro-Medium.ttf';
import beVietnamProRegular from '@xomnho/design/assets/fonts/BeVietnamPro-Regular.ttf';
import beVietnamProSemiBold from '@xomnho/design/assets/fonts/BeVietnamPro-SemiBold.ttf';
import nunitoBlack from '@xomnho/design/assets/fonts/Nunito-Black.ttf';
import nunitoExtraBold from '@xomnho/design/assets/fonts/Nunito-ExtraBold.ttf';
import { loadAsync } from 'expo-font';

/** The native projects register the same fonts at build time. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'BeVietnamPro-Medium': beVietnamProMedium,
    'BeVietnamPro-Regular': beVietnamProRegular,
    'BeVietnamPro-SemiBold': beVietnamProSemiBold,
    'Nunito-Black': nunitoBlack,
    'Nunito-ExtraBold': nunitoExtraBold,
  });
}
