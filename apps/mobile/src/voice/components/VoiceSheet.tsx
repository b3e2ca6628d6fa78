import {
  Button,
  CharacterMessage,
  DecisionRow,
  Sheet,
  spacing,
  Text,
  useAnnouncement,
} from '@xomnho/design';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../native';
import { useUser } from '../../session';
import type { useDictation } from '../useDictation';
import { Waveform } from './Waveform';

interface VoiceSheetProps {
  dictation: ReturnType<typeof useDictation>;
}

function VoiceActions({ dictation }: VoiceSheetProps) {
  const { t } = useTranslation();
  const { speechRecognizer } = useServices();
  const { close, error, finish, start, transcript } = dictation;
  if (error === 'unavailable') return <Button label={t('voice.typeInstead')} onPress={close} />;

  function openSettings(): void {
    close();
    void speechRecognizer.openSettings();
  }

  return (
    <DecisionRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={close} />
      {error === null ? (
        <Button icon={Send} label={t('chat.send')} disabled={transcript === ''} onPress={finish} />
      ) : error === 'permissionDenied' ? (
        <Button icon={Settings} label={t('voice.openSettings')} onPress={openSettings} />
      ) : (
        <Button icon={Mic} label={t('voice.retry')} onPress={start} />
      )}
    </DecisionRow>
  );
}

export function VoiceSheet({ dictation }: VoiceSheetProps) {
  const { t } = useTranslation();
  const assistantKey = useUser().assistantKeys[0] ?? 'money';
  const { close, error, isOpen, transcript, volume } = dictation;
  const errorTitle = error ? t(`voice.${error}.title`) : undefined;
  useAnnouncement(errorTitle);

  return (
    <Sheet
      visible={isOpen}
      title={error ? undefined : t('voice.listening')}
      aria-label={errorTitle}
      closeLabel={t('common.close')}
      footer={<VoiceActions dictation={dictation} />}
      onClose={close}
    >
      {error ? (
        <CharacterMessage
          character={{ assistantKey, expression: error === 'noSpeech' ? 'thinking' : 'concerned' }}
          title={t(`voice.${error}.title`)}
          message={t(`voice.${error}.message`)}
        />
      ) : (
        <>
          <Text
            variant="title"
            color={transcript ? 'text' : 'textSubtle'}
            align="center"
            style={styles.transcript}
          >
            {transcript || t('voice.prompt')}
          </Text>
          <Waveform volume={volume} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ transcript: { marginTop: spacing[4] } });
