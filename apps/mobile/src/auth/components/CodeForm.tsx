import {
  Avatar,
  Button,
  createThemedStyles,
  FieldError,
  IconTile,
  Text,
  useShake,
} from '@xomnho/design';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { getErrorMessage, isRetryableError, NetworkError } from '../../api';
import { OfflineBanner } from '../../feedback';
import { useVerifyCode } from '../mutations';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  email: string;
  resendTime: number;
}

export function CodeForm({ email, resendTime }: CodeFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [code, setCode] = useState('');
  const { error, isPending, mutate: verifyCode, reset } = useVerifyCode(email);
  const isRefused = error !== null && !(error instanceof NetworkError);
  const { shakeStyle, startShake } = useShake();
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasAvatar = !(isCompact && isKeyboardVisible);

  function changeCode(digits: string): void {
    if (isPending) return;
    // Typing after a complete code starts a new one.
    const nextCode = digits
      .slice(digits.length > CODE_LENGTH ? code.length : 0)
      .slice(0, CODE_LENGTH);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode, { onError: startShake });
    else reset();
  }

  return (
    <>
      <View style={styles.centered}>
        {hasAvatar && (
          <View style={styles.avatar}>
            <Avatar assistantKey="english" expression={error ? 'concerned' : 'happy'} size={128} />
            <View style={styles.mailTile}>
              <IconTile icon={Mail} tone="accent" />
            </View>
          </View>
        )}
        <Text role="heading" align="center" variant="display" maxFontSizeMultiplier={1.3}>
          {t(isRefused ? 'auth.codeRetryTitle' : 'auth.codeTitle')}
        </Text>
        <Text align="center" color="textMuted" maxFontSizeMultiplier={1.5}>
          {t('auth.codeInstruction')}
        </Text>
        <Text align="center" variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.email}>
          {email}
        </Text>
      </View>
      <Animated.View style={shakeStyle}>
        <CodeInput isInvalid={isRefused} value={code} onChange={changeCode} />
      </Animated.View>
      {error instanceof NetworkError && <OfflineBanner message={t('auth.offlineMessage')} />}
      <View style={styles.centered}>
        {isRefused ? (
          <FieldError message={getErrorMessage(error, t)} />
        ) : (
          <Text align="center" variant="footnote" color="textMuted">
            {t(isPending ? 'auth.codeChecking' : 'auth.codeHint')}
          </Text>
        )}
        <ResendButton
          email={email}
          initialResendTime={resendTime}
          onResent={() => changeCode('')}
        />
      </View>
      {isRetryableError(error) && (
        <Button label={t('common.retry')} onPress={() => verifyCode(code)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  avatar: { marginBottom: spacing[2] },
  centered: { alignItems: 'center' },
  email: { alignSelf: 'stretch' },
  mailTile: {
    backgroundColor: colors.background,
    borderRadius: 17,
    bottom: -2,
    padding: 3,
    position: 'absolute',
    right: -10,
  },
}));
