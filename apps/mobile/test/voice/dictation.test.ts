import { startDictation } from '../../src/voice/dictation';
import { FakeSpeechRecognizer } from '../support/FakeSpeechRecognizer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startListening() {
  const recognizer = new FakeSpeechRecognizer();
  const handlers = {
    onTranscript: jest.fn(),
    onVolume: jest.fn(),
    onComplete: jest.fn(),
    onError: jest.fn(),
  };
  const dictation = startDictation(recognizer, 'vi-VN', handlers);
  return { ...handlers, dictation, listener: recognizer.listener!, recognizer };
}

test('Send, a final result and a silence together complete once', () => {
  const { dictation, listener, onComplete } = startListening();
  listener.onTranscript('phở 45 nghìn', false);

  dictation.finishDictation();
  listener.onTranscript('phở 45 nghìn', true);
  jest.runAllTimers();

  expect(onComplete.mock.calls).toEqual([['phở 45 nghìn']]);
});

test('each new word restarts the silence timeout', () => {
  const { listener, onComplete } = startListening();

  listener.onTranscript('phở', false);
  jest.advanceTimersByTime(2_000);
  listener.onTranscript('phở 45 nghìn', false);
  jest.advanceTimersByTime(2_500);

  expect(onComplete.mock.calls).toEqual([['phở 45 nghìn']]);
});

test('8 seconds without a word report no speech and release the microphone', () => {
  const { listener, onError, recognizer } = startListening();

  listener.onStart();
  jest.advanceTimersByTime(8_000);

  expect(onError.mock.calls).toEqual([['noSpeech', '']]);
  expect(recognizer.listener).toBeNull();
});

test('no timeout runs during a permission prompt', () => {
  const { onError } = startListening();

  jest.advanceTimersByTime(60_000);

  expect(onError).not.toHaveBeenCalled();
});

test('cancelling sends nothing', () => {
  const { dictation, listener, onComplete } = startListening();
  listener.onTranscript('phở', false);

  dictation.cancelDictation();
  jest.runAllTimers();

  expect(onComplete).not.toHaveBeenCalled();
});

test('an error returns the partial transcript', () => {
  const { listener, onError } = startListening();
  listener.onTranscript('phở', false);

  listener.onError('network');

  expect(onError.mock.calls).toEqual([['network', 'phở']]);
});
