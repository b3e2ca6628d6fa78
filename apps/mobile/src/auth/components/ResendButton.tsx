import { Button, FieldError, useToast } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { useSendCode } from '../mutations';

interface ResendButtonProps {
  email: string;
  initialResendTime: number;
  onResent: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendButton({ email, initialResendTime, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const sendCode = useSendCode();
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.round(((sendCode.data ?? initialResendTime) - now) / 1_000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess: () => {
        showToast({ title: t('auth.resent') });
        onResent();
      },
    });
  }

  return (
    <>
      <Button
        disabled={isWaiting}
        icon={isWaiting ? Clock : RefreshCw}
        label={
          isWaiting
            ? t('auth.resendIn', { time: formatCountdown(remainingSeconds) })
            : t('auth.resend')
        }
        loading={sendCode.isPending}
        variant="link"
        onPress={resendCode}
      />
      {sendCode.error && <FieldError message={getErrorMessage(sendCode.error, t)} />}
    </>
  );
}
