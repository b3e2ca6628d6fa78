import { Logo, Screen } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../feedback';
import { useUserQuery } from '../session';

/** Shown when the device has tokens and no stored copy of the user. */
export function LoadingUserScreen() {
  const { t } = useTranslation();
  const query = useUserQuery();
  return (
    <Screen scroll tone="info" edges={['top', 'bottom']}>
      {query.isError ? (
        <LoadErrorState assistantKey="info" query={query} />
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.logo}>
          <Logo size={120} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
});
