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
import type { DictationControls } from '../useDictation';
import { Waveform } from './Waveform';

interface VoiceSheetProps {
  dictation: DictationControls;
}

function VoiceActions({ dictation }: VoiceSheetProps) {
  const { t } = useTranslation();
  const { speechRecognizer } = useServices();
  const { closeDictation, error, finishDictation, openDictation, transcript } = dictation;
  if (error === 'unavailable') {
    return <Button label={t('voice.typeInstead')} onPress={closeDictation} />;
  }

  function openSettings(): void {
    closeDictation();
    void speechRecognizer.openSettings();
  }

  function renderPrimaryButton() {
    if (error === 'permissionDenied') {
      return <Button icon={Settings} label={t('voice.openSettings')} onPress={openSettings} />;
    }
    if (error) return <Button icon={Mic} label={t('voice.retry')} onPress={openDictation} />;
    return (
      <Button
        icon={Send}
        label={t('chat.send')}
        disabled={transcript === ''}
        onPress={finishDictation}
      />
    );
  }

  return (
    <DecisionRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={closeDictation} />
      {renderPrimaryButton()}
    </DecisionRow>
  );
}

export function VoiceSheet({ dictation }: VoiceSheetProps) {
  const { t } = useTranslation();
  const assistantKey = useUser().assistantKeys[0] ?? 'money';
  const { closeDictation, error, isOpen, transcript, volume } = dictation;
  const errorTitle = error ? t(`voice.${error}.title`) : undefined;
  useAnnouncement(errorTitle);

  return (
    <Sheet
      visible={isOpen}
      title={error ? undefined : t('voice.listening')}
      aria-label={errorTitle}
      closeLabel={t('common.close')}
      footer={<VoiceActions dictation={dictation} />}
      onClose={closeDictation}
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
