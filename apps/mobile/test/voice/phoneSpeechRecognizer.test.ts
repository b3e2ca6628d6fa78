import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { request, type PermissionStatus } from 'react-native-permissions';

import type * as adapter from '../../src/native/phone/speechRecognizer';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock')
);

type Callback = (value?: unknown) => void;

// The library's JavaScript runs as published; only its native module is replaced.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  destroySpeech: jest.fn((callback: Callback) => callback()),
  isSpeechAvailable: jest.fn((callback: Callback) => callback(true)),
  startSpeech: jest.fn((...parameters: unknown[]) => (parameters.at(-1) as Callback)()),
};
NativeModules.Voice = nativeModule;
const { createPhoneSpeechRecognizer } = jest.requireActual<typeof adapter>(
  '../../src/native/phone/speechRecognizer'
);

let stopListening: () => void;

afterEach(() => {
  stopListening();
  jest.restoreAllMocks();
  nativeModule.startSpeech.mockClear();
});

async function startListening(
  platform: 'android' | 'ios',
  permission: PermissionStatus = 'granted'
) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(request).mockResolvedValue(permission);
  const listener = {
    onStart: jest.fn(),
    onTranscript: jest.fn(),
    onVolume: jest.fn(),
    onError: jest.fn(),
  };
  stopListening = createPhoneSpeechRecognizer().startListening('vi-VN', listener);
  await new Promise(resolve => setImmediate(resolve));
  return listener;
}

test.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, a result has isFinal %s', async (platform, isFinal) => {
  const listener = await startListening(platform);

  DeviceEventEmitter.emit('onSpeechResults', { value: ['phở 45k'] });

  expect(listener.onTranscript.mock.calls).toEqual([['phở 45k', isFinal]]);
});

test.each([
  ['7/No match', 'noSpeech'],
  ['2/Network error', 'network'],
  ['8/RecognitionService busy', 'failed'],
  ['User denied access to speech recognition', 'permissionDenied'],
])('the error %j is %s', async (message, expected) => {
  const listener = await startListening('ios');

  DeviceEventEmitter.emit('onSpeechError', { error: { message } });

  expect(listener.onError.mock.calls).toEqual([[expected]]);
});

test.each(['android', 'ios'] as const)(
  'a denied microphone on %s does not start recognition',
  async platform => {
    const listener = await startListening(platform, 'blocked');

    expect(listener.onError.mock.calls).toEqual([['permissionDenied']]);
    expect(nativeModule.startSpeech).not.toHaveBeenCalled();
  }
);

test('Android without a recognition service is unavailable', async () => {
  nativeModule.isSpeechAvailable.mockImplementationOnce(callback => callback(false));

  const listener = await startListening('android');

  expect(listener.onError.mock.calls).toEqual([['unavailable']]);
});
