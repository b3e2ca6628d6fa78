import type { SpeechListener, SpeechLocale, SpeechRecognizer } from '../../src/native';

/** A test plays the recognizer's part by calling `listener`. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  locale: SpeechLocale | null = null;
  /** Null while the microphone is released. */
  listener: SpeechListener | null = null;
  readonly openSettings = jest.fn(() => Promise.resolve());

  startListening(locale: SpeechLocale, listener: SpeechListener) {
    this.locale = locale;
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
