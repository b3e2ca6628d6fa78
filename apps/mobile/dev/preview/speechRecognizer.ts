import type { SpeechError, SpeechRecognizer } from '../../src/native';

/** The part of the Web Speech API that the preview uses. TypeScript does not declare it. */
interface BrowserRecognition {
  lang: string;
  interimResults: boolean;
  onstart: (() => void) | null;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  start(): void;
  abort(): void;
}

interface SpeechGlobals {
  webkitSpeechRecognition?: new () => BrowserRecognition;
}

const ERRORS: Record<string, SpeechError> = {
  'audio-capture': 'unavailable',
  network: 'network',
  'no-speech': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
};

export function createPreviewSpeechRecognizer(): SpeechRecognizer {
  return {
    // A page cannot open the browser's site settings.
    openSettings() {
      window.alert('Allow the microphone in the site settings, beside the address bar.');
      return Promise.resolve();
    },
    startListening(locale, listener) {
      const Recognition = (globalThis as SpeechGlobals).webkitSpeechRecognition;
      if (!Recognition) {
        listener.onError('unavailable');
        return () => undefined;
      }
      const recognition = new Recognition();
      recognition.lang = locale;
      recognition.interimResults = true;
      recognition.onstart = listener.onStart;
      recognition.onerror = ({ error }) => listener.onError(ERRORS[error] ?? 'failed');
      recognition.onresult = event => {
        const results = Array.from(event.results);
        const text = results.map(result => result[0]?.transcript).join('');
        listener.onTranscript(
          text,
          results.every(result => result.isFinal)
        );
      };
      recognition.start();
      return () => {
        recognition.onstart = recognition.onerror = recognition.onresult = null;
        recognition.abort();
      };
    },
  };
}
