import { useToast } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** Opens `url` in the browser, and shows a toast if no app can open it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return url => {
    Linking.openURL(url).catch(() => showToast({ title: t('info.openLinkFailed') }));
  };
}
