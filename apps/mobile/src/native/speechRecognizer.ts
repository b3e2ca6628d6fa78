export type SpeechLocale = 'vi-VN' | 'en-US';

export type SpeechError = 'permissionDenied' | 'unavailable' | 'noSpeech' | 'network' | 'failed';

export interface SpeechListener {
  /** The microphone is open. A permission prompt can precede this by any length of time. */
  onStart: () => void;
  /** The whole transcript so far. `isFinal` may never be true: iOS does not stop on silence. */
  onTranscript: (text: string, isFinal: boolean) => void;
  /** From 0 to 1. */
  onVolume: (level: number) => void;
  onError: (error: SpeechError) => void;
}

export interface SpeechRecognizer {
  /** Returns a function that releases the microphone, after which `listener` is not called. */
  startListening(locale: SpeechLocale, listener: SpeechListener): () => void;
  /** Opens the system screen on which a denied permission can be granted. */
  openSettings(): Promise<void>;
}
