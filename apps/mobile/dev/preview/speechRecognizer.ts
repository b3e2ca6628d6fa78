import type { SpeechRecognizer } from '../../src/native';

export function createPreviewSpeechRecognizer(): SpeechRecognizer {
  return {};
}
