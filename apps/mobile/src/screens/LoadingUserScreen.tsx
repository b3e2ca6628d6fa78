import { Logo, Screen } from '@xomnho/design';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../feedback';
import { useUserQuery } from '../session';

/** Shown when the device has tokens and no stored copy of the user. */
export function LoadingUserScreen() {
  const query = useUserQuery();
  return (
    <Screen scroll edges={['top', 'bottom']} contentStyle={styles.content}>
      {query.isError ? <LoadErrorState assistantKey="info" query={query} /> : <Logo size={120} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
