import { Button, spacing } from '@xomnho/design';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { localePreference, useDeviceValue } from '../../session';

export function LanguageButton() {
  const { t } = useTranslation();
  const [locale, setLocale] = useDeviceValue(localePreference);
  return (
    <Button
      icon={Languages}
      label={t('auth.switchLanguage')}
      style={styles.button}
      variant="link"
      onPress={() => setLocale(locale === 'vi' ? 'en' : 'vi')}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing[2], top: 0 },
});
