import { Button, spacing, TextField } from '@xomnho/design';
import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError, constraints, NetworkError } from '../../api';
import { OfflineBanner } from '../../feedback';
import { useSendCode } from '../mutations';

// Catches typing mistakes before a request. The server validates the address fully.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]{2,}\s*$/;

interface EmailFormProps {
  onCodeSent: (email: string, resendTime: number) => void;
}

export function EmailForm({ onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { pattern: EMAIL_PATTERN, required: true },
  });

  const submitForm = handleSubmit(values => {
    const email = values.email.trim().toLowerCase();
    sendCode.mutate(email, {
      onError: error => {
        if (!(error instanceof ApiError)) return;
        setError('email', { message: error.body.fields?.email?.[0] ?? error.message });
      },
      onSuccess: resendTime => onCodeSent(email, resendTime),
    });
  });

  return (
    <View style={styles.form}>
      {sendCode.error instanceof NetworkError && (
        <OfflineBanner message={t('auth.offlineMessage')} />
      )}
      <TextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        error={fieldState.error && (fieldState.error.message || t('auth.emailInvalid'))}
        hint={t('auth.emailHint')}
        icon={Mail}
        inputMode="email"
        label={t('auth.emailLabel')}
        maxLength={constraints.SendCodeRequest.email.maxLength}
        placeholder={t('auth.emailPlaceholder')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        disabled={fieldState.error?.type === 'pattern'}
        label={t('auth.sendCode')}
        loading={sendCode.isPending}
        onPress={() => void submitForm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20, padding: spacing[5] },
});
