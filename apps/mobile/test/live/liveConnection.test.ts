import { openLiveConnection } from '../../src/live/liveConnection';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

async function setUpConnection() {
  const { services, sockets } = createTestServices();
  const { session } = await launchSession(services);
  session.queryClient.setQueryData(['notes'], []);
  jest.useFakeTimers();
  const disconnect = openLiveConnection(session);
  const isStale = () => session.queryClient.getQueryState(['notes'])?.isInvalidated;
  return { disconnect, isStale, socket: sockets[0]!, sockets };
}

afterEach(() => jest.useRealTimers());

test('the token is sent in the first frame, not in the URL', async () => {
  const { socket } = await setUpConnection();

  socket.onopen?.();

  expect([socket.url, socket.sentFrames]).toEqual(['ws://api.example.test/live', ['access-1']]);
});

test('a change marks cached data as stale', async () => {
  const { isStale, socket } = await setUpConnection();

  socket.onmessage?.({ data: 'transactions' });
  jest.runAllTimers();

  expect(isStale()).toBe(true);
});

test('a reconnection marks cached data as stale', async () => {
  const { isStale, socket, sockets } = await setUpConnection();
  socket.onmessage?.({ data: 'ready' });
  socket.onclose?.({ code: 1006 });
  jest.runAllTimers();
  expect(isStale()).toBe(false);

  sockets[1]?.onmessage?.({ data: 'ready' });
  jest.runAllTimers();

  expect(isStale()).toBe(true);
});

test('disconnecting opens no further socket', async () => {
  const { disconnect, sockets } = await setUpConnection();

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('a first connection that needed a retry marks cached data as stale', async () => {
  const { isStale, socket, sockets } = await setUpConnection();
  socket.onclose?.({ code: 1006 });
  jest.runAllTimers();

  sockets[1]?.onmessage?.({ data: 'ready' });
  jest.runAllTimers();

  expect(isStale()).toBe(true);
});

test('a socket that opens after disconnecting receives no token', async () => {
  const { disconnect, socket } = await setUpConnection();
  disconnect();

  socket.onopen?.();

  expect(socket.sentFrames).toEqual([]);
});
