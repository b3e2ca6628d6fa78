import { Linking } from 'react-native';

import { getLocale } from '../i18n';
import { useServices } from '../native';

/** Returns the function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { apiUrl } = useServices();
  return page => void Linking.openURL(`${apiUrl}/${page}?locale=${getLocale()}`);
}
