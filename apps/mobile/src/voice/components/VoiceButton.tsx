import { IconButton, size, useToast } from '@xomnho/design';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ComposerButtonProps } from '../../records';
import { useDictation } from '../useDictation';
import { VoiceSheet } from './VoiceSheet';

export function VoiceButton({ appendToDraft, sendMessage }: ComposerButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();

  const dictation = useDictation({
    onComplete: text => void sendMessage(text),
    onInterrupted(text) {
      appendToDraft(text);
      showToast({ title: t('voice.interrupted') });
    },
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
