import type { voice as vi } from '../vi/voice';

export const voice: typeof vi = {
  start: 'Speak a sentence',
  listening: 'Listening…',
  prompt: 'Say one sentence',
  retry: 'Try again',
  openSettings: 'Open settings',
  typeInstead: 'I’ll type it',
  interrupted: 'That’s all we heard. Check it, then send.',
  permissionDenied: {
    title: 'We need permission to listen',
    message: 'Allow the microphone and speech recognition in your phone’s settings.',
  },
  unavailable: {
    title: 'No speech recognition here',
    message: 'Speech recognition isn’t available on this device. Typing works just as well.',
  },
  noSpeech: {
    title: 'We didn’t catch that',
    message: 'Try again, a little closer to the microphone.',
  },
  network: {
    title: 'Listening needs a connection',
    message: 'Check your connection and try again, or type your sentence.',
  },
  failed: {
    title: 'The microphone isn’t responding',
    message: 'Another app may be using it. Please try again.',
  },
};
