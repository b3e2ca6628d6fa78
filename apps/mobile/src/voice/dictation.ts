import type { SpeechError, SpeechLocale, SpeechRecognizer } from '../native';

const NO_SPEECH_TIMEOUT_MS = 8_000;
const SILENCE_TIMEOUT_MS = 2_500;

export interface DictationHandlers {
  onTranscript: (text: string) => void;
  onVolume: (level: number) => void;
  /** At most one of `onComplete` and `onError` is called, once. */
  onComplete: (text: string) => void;
  /** `text` is the transcript at the time of the error. */
  onError: (error: SpeechError, text: string) => void;
}

export interface Dictation {
  /** Completes with the current transcript. */
  finishDictation: () => void;
  cancelDictation: () => void;
}

/** Listens for one sentence, which ends with a final result, a silence or `finishDictation`. */
export function startDictation(
  recognizer: SpeechRecognizer,
  locale: SpeechLocale,
  handlers: DictationHandlers
): Dictation {
  let transcript = '';
  let hasEnded = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined = undefined;

  function cancelDictation(): void {
    hasEnded = true;
    clearTimeout(timer);
    stopListening?.();
  }

  function endDictation(error: SpeechError): void {
    if (hasEnded) return;
    cancelDictation();
    // Android can report "no match" after partial results.
    if (error === 'noSpeech' && transcript !== '') handlers.onComplete(transcript);
    else handlers.onError(error, transcript);
  }

  function finishDictation(): void {
    endDictation('noSpeech');
  }

  function restartTimer(): void {
    clearTimeout(timer);
    const timeoutMs = transcript === '' ? NO_SPEECH_TIMEOUT_MS : SILENCE_TIMEOUT_MS;
    timer = setTimeout(finishDictation, timeoutMs);
  }

  stopListening = recognizer.startListening(locale, {
    onStart: restartTimer,
    onTranscript(text, isFinal) {
      const newTranscript = text.trim();
      if (newTranscript !== '' && newTranscript !== transcript) {
        transcript = newTranscript;
        handlers.onTranscript(transcript);
        restartTimer();
      }
      if (isFinal) finishDictation();
    },
    onVolume: handlers.onVolume,
    onError: endDictation,
  });
  return { cancelDictation, finishDictation };
}
