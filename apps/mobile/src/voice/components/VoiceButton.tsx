import { IconButton, size, useToast } from '@xomnho/design';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api';
import type { ComposerButtonProps } from '../../records';
import { useDictation } from '../useDictation';
import { VoiceSheet } from './VoiceSheet';

export function VoiceButton({ appendToDraft, sendMessage }: ComposerButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();

  function keepAsDraft(text: string, reason: string): void {
    appendToDraft(text);
    showToast({ title: reason });
  }

  const dictation = useDictation({
    onComplete(text) {
      sendMessage(text).catch((error: unknown) => keepAsDraft(text, getErrorMessage(error, t)));
    },
    onInterrupted: text => keepAsDraft(text, t('voice.interrupted')),
  });

  return (
    <>
      <IconButton
        variant="primary"
        icon={Mic}
        size={size.button}
        label={t('voice.start')}
        testID="composer-voice"
        onPress={() => {
          Keyboard.dismiss();
          dictation.openDictation();
        }}
      />
      <VoiceSheet dictation={dictation} />
    </>
  );
}
