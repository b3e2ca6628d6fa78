import { useNavigation } from '@react-navigation/native';
import { Screen, useTheme } from '@xomnho/design';
import { StyleSheet } from 'react-native';

import { ConsentNotice, EmailForm, LanguageButton, SignInHero } from '../auth';

export function SignInScreen() {
  const navigation = useNavigation();
  const { gradients } = useTheme();
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      edges={['top', 'bottom']}
      gradient={gradients.sky}
      gradientHeight={460}
    >
      <SignInHero />
      <LanguageButton />
      <EmailForm
        onCodeSent={(email, resendTime) => navigation.navigate('signInCode', { email, resendTime })}
      />
      <ConsentNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0, paddingHorizontal: 0, paddingTop: 0 },
});
