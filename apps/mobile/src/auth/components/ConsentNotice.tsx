import { spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from './LegalLinks';

export function ConsentNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Text align="center" variant="caption" color="textSubtle" style={styles.text}>
        {t('auth.consent')}
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingHorizontal: spacing[4] },
  // Overlaps the empty top of the links' touch targets.
  text: { marginBottom: -spacing[2] },
});
