import { Banner } from '@xomnho/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

interface OfflineBannerProps {
  /** What the user can still do on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="inverse"
      icon={WifiOff}
      title={message && t('common.offline')}
      message={message ?? t('common.offline')}
      style={style}
    />
  );
}
