import { spacing, Text } from '@xomnho/design';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenLegalPage } from '../../session';

export function ConsentNotice() {
  const openLegalPage = useOpenLegalPage();

  function renderLink(page: 'terms' | 'privacy') {
    return (
      <Text role="link" variant="label" color="accentText" onPress={() => openLegalPage(page)} />
    );
  }

  return (
    <Text align="center" variant="caption" color="textSubtle" style={styles.notice}>
      <Trans
        i18nKey="auth.consent"
        components={{ privacy: renderLink('privacy'), terms: renderLink('terms') }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingHorizontal: spacing[4] },
});
