import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { buildUser, createTestServices } from '../support/services';

async function pressMicrophone(user = buildUser()) {
  const { server, services } = createTestServices(user);
  server.setResponse('GET /messages', { next: null, results: [] });
  renderApp(services);
  await screen.findByTestId('empty-chat');
  fireEvent.press(screen.getByTestId('composer-voice'));
  const recognizer = services.speechRecognizer;
  return { listener: recognizer.listener!, recognizer, server };
}

test('the transcript is shown live and sent by the Send button', async () => {
  const { listener, server } = await pressMicrophone();

  act(() => listener.onTranscript('phở 45 nghìn', false));
  expect(screen.getByText('phở 45 nghìn')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Gửi' }));

  await waitFor(() =>
    expect(server.listRequests('POST /messages')[0]?.body).toMatchObject({ text: 'phở 45 nghìn' })
  );
});

test('an interrupted sentence is kept in the composer', async () => {
  const { listener } = await pressMicrophone();

  act(() => {
    listener.onTranscript('phở', false);
    listener.onError('network');
  });

  expect(screen.getByTestId('composer-input')).toHaveDisplayValue('phở');
});

test('a denied permission leads to the system settings', async () => {
  const { listener, recognizer } = await pressMicrophone();
  act(() => listener.onError('permissionDenied'));

  fireEvent.press(screen.getByRole('button', { name: 'Mở cài đặt' }));

  expect(recognizer.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['unavailable', 'Để mình gõ'],
  ['noSpeech', 'Nói lại'],
] as const)('%s offers %s', async (error, name) => {
  const { listener } = await pressMicrophone();

  act(() => listener.onError(error));

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('an English account is recognized in en-US', async () => {
  const { recognizer } = await pressMicrophone(buildUser({ locale: 'en' }));

  expect(recognizer.locale).toBe('en-US');
});
