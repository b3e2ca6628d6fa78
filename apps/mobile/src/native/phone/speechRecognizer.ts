import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import { Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { SpeechError, SpeechListener, SpeechRecognizer } from '../speechRecognizer';

// Both platforms report a volume of roughly 0 to 10.
const MAX_VOLUME = 10;

// The library's messages start with the platform's code: "7/No match". Codes 1 to 13 are
// those of Android's SpeechRecognizer; 203 and 1110 are iOS's.
const ERROR_PATTERNS: [RegExp, SpeechError][] = [
  [/^9\/|denied|not yet authorized/, 'permissionDenied'],
  [/^(?:6|7|203|1110)\//, 'noSpeech'],
  [/^[124]\//, 'network'],
  [/^1[23]\/|restricted|not available/, 'unavailable'],
];

function classifyError({ error }: SpeechErrorEvent): SpeechError {
  return ERROR_PATTERNS.find(([pattern]) => pattern.test(error?.message ?? ''))?.[1] ?? 'failed';
}

/** iOS has a second permission, for recognition, whose denial arrives as an error event. */
async function findStartError(): Promise<SpeechError | null> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await Voice.isAvailable())) return 'unavailable';
  // The library starts recognition even when the microphone is denied, and on iOS reports nothing.
  const result = await request(
    isAndroid ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE
  );
  if (result === RESULTS.UNAVAILABLE) return 'unavailable';
  return result === RESULTS.GRANTED ? null : 'permissionDenied';
}

export function createPhoneSpeechRecognizer(): SpeechRecognizer {
  let activeListener: SpeechListener | null = null;
  let teardown: Promise<unknown> = Promise.resolve();

  // The library subscribes with the handlers that it has at `start`, so they are set only once.
  Voice.onSpeechStart = () => activeListener?.onStart();
  Voice.onSpeechError = event => activeListener?.onError(classifyError(event));
  Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
    activeListener?.onVolume(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
  Voice.onSpeechPartialResults = ({ value }) =>
    activeListener?.onTranscript(value?.[0] ?? '', false);
  // iOS emits this event for every partial result as well.
  Voice.onSpeechResults = ({ value }) =>
    activeListener?.onTranscript(value?.[0] ?? '', Platform.OS === 'android');

  async function startRecognition(locale: string, listener: SpeechListener): Promise<void> {
    // A start during the previous teardown would lose its event subscriptions.
    await teardown;
    const error = await findStartError();
    if (activeListener !== listener) return;
    if (error) listener.onError(error);
    else await Voice.start(locale);
  }

  return {
    openSettings: () => Linking.openSettings(),
    startListening(locale, listener) {
      activeListener = listener;
      startRecognition(locale, listener).catch(() => {
        if (activeListener === listener) listener.onError('failed');
      });
      return () => {
        if (activeListener !== listener) return;
        activeListener = null;
        teardown = Promise.allSettled([Voice.destroy()]);
      };
    },
  };
}
