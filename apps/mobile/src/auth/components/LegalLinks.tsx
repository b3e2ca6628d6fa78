import { Button } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLegalPage } from '../../session';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map(page => (
        <Button
          key={page}
          role="link"
          variant="link"
          label={t(`auth.legalPages.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
