import { fireEvent, screen } from '@testing-library/react-native';

import { USER_QUERY_KEY } from '../../src/session';
import { buildMessage } from '../chat/messages';
import { renderApp } from '../support/renderApp';
import { buildUser, createTestServices } from '../support/services';
import { launchSession } from '../support/session';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function launchWithMalformedCache() {
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: [] });
  const { session } = await launchSession(services);
  session.queryClient.setQueryData(USER_QUERY_KEY, { ...buildUser(), assistantKeys: null });
  renderApp(services);
  await screen.findByText('Xóm vừa vấp một chút');
  return services;
}

test('retry recovers from cached data that fails to render', async () => {
  await launchWithMalformedCache();

  fireEvent.press(screen.getByText('Thử lại'));

  expect(await screen.findByTestId('empty-chat')).toBeOnTheScreen();
});

test('retry keeps the cached data while offline', async () => {
  const { database, networkMonitor } = await launchWithMalformedCache();
  networkMonitor.setOnline(false);

  fireEvent.press(screen.getByText('Thử lại'));

  await screen.findByText('Xóm vừa vấp một chút');
  expect(await database.execute('SELECT * FROM cached_queries')).toHaveLength(1);
});

test('a message that fails to render leaves the other messages visible', async () => {
  const { server, services } = createTestServices();
  const results = [
    buildMessage({ id: 'reply-2', attachment: { type: 'skillChoice' } as never }),
    buildMessage({ text: 'Chào bạn' }),
  ];
  server.setResponse('GET /messages', { next: null, results });

  renderApp(services);

  expect(await screen.findByText('Chào bạn')).toBeOnTheScreen();
});
