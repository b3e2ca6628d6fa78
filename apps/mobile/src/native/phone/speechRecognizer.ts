import type { SpeechRecognizer } from '../speechRecognizer';

export function createPhoneSpeechRecognizer(): SpeechRecognizer {
  return {};
}
