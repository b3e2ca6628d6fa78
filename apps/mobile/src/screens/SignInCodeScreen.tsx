import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Screen, ScreenHeader, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CodeForm } from '../auth';

type SignInCodeScreenProps = StaticScreenProps<ReactNavigation.RootParamList['signInCode']>;

export function SignInCodeScreen({ route }: SignInCodeScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      edges={['top', 'bottom']}
      header={
        <ScreenHeader back={{ label: t('common.back'), onPress: () => navigation.goBack() }} />
      }
    >
      <CodeForm {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing[5], paddingTop: 0 },
});
