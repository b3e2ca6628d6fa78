import { waitFor } from '@testing-library/react-native';

import { readResponse } from '../../src/api';
import type { OutboxOperation } from '../../src/storage';
import { buildErrorResponse, buildJsonResponse } from '../support/FakeServer';
import { buildUser, createTestServices } from '../support/services';
import { launchSession } from '../support/session';

const ROUTE = 'PATCH /me';

const renameOperation: OutboxOperation<string> = {
  type: 'rename',
  async send(displayName, { api }) {
    await readResponse(api.PATCH('/me', { body: { displayName } }));
  },
};
const features = [{ outboxOperations: [renameOperation] }];

async function setUpOutbox() {
  const { server, services } = createTestServices();
  const { manager, session } = await launchSession(services, features);
  const listSentNames = () =>
    server.listRequests(ROUTE).map(({ body }) => (body as { displayName: string }).displayName);
  return { listSentNames, manager, outbox: session.outbox, server, services, session };
}

test('items are sent in order on reconnect', async () => {
  const { listSentNames, outbox, server, services } = await setUpOutbox();
  services.networkMonitor.setOnline(false);
  await outbox.submit(renameOperation, 'first');
  await outbox.submit(renameOperation, 'second');
  await waitFor(() => expect(listSentNames()).toEqual(['first', 'first']));

  server.setResponse(ROUTE, {});
  services.networkMonitor.setOnline(true);

  await waitFor(() => expect(outbox.getItems()).toEqual([]));
  expect(listSentNames().slice(-2)).toEqual(['first', 'second']);
});

test('a queued item is sent after a relaunch', async () => {
  const { listSentNames, outbox, server, services, session } = await setUpOutbox();
  await outbox.submit(renameOperation, 'Lan');
  session.close();
  server.setResponse(ROUTE, {});

  const relaunched = await launchSession(services, features);

  await waitFor(() => expect(relaunched.session.outbox.getItems()).toEqual([]));
  expect(listSentNames()).toEqual(['Lan', 'Lan']);
});

describe('the delay before a retry', () => {
  async function setUpOutboxWithFakeTimers() {
    const context = await setUpOutbox();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    return context;
  }

  afterEach(() => jest.useRealTimers());

  test('doubles after each failure', async () => {
    const { listSentNames, outbox } = await setUpOutboxWithFakeTimers();
    await outbox.submit(renameOperation, 'Lan');

    await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);

    expect(listSentNames()).toHaveLength(4);
  });

  test('is at least the value of Retry-After', async () => {
    const { listSentNames, outbox, server } = await setUpOutboxWithFakeTimers();
    const body = { code: 'throttled', message: 'Chậm lại nhé.' };
    server.setHandler(ROUTE, () => buildJsonResponse(body, 429, { 'Retry-After': '30' }));
    await outbox.submit(renameOperation, 'Lan');

    await jest.advanceTimersByTimeAsync(31_000);

    expect(listSentNames()).toHaveLength(2);
  });

  test('is 1 s after a reconnection during the failed attempt', async () => {
    const { outbox, server, services } = await setUpOutboxWithFakeTimers();
    services.networkMonitor.setOnline(false);
    await outbox.submit(renameOperation, 'Lan');
    await jest.advanceTimersByTimeAsync(1_000 + 2_000);
    server.setHandler(ROUTE, () => {
      services.networkMonitor.setOnline(true);
      server.setResponse(ROUTE, {});
      throw new TypeError('Network request failed');
    });

    await jest.advanceTimersByTimeAsync(4_000 + 1_000);

    expect(outbox.getItems()).toEqual([]);
  });

  test('starts after a slow database write', async () => {
    const { outbox, server, services } = await setUpOutboxWithFakeTimers();
    server.setHandler(ROUTE, () => {
      jest
        .spyOn(services.database, 'execute')
        .mockReturnValueOnce(new Promise(resolve => setTimeout(() => resolve([]), 2_000)));
      server.setResponse(ROUTE, {});
      throw new TypeError('Network request failed');
    });
    await outbox.enqueue(renameOperation, 'Lan');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(outbox.getItems()).toEqual([]);
  });
});

test.each([408, 429, 500, 503])('status %i leaves the item queued', async status => {
  const { outbox, server } = await setUpOutbox();
  server.setHandler(ROUTE, () => buildErrorResponse(status, 'unavailable'));

  await expect(outbox.submit(renameOperation, 'Lan')).resolves.toBe('queued');
});

test('the fifth 500 fails the item', async () => {
  const { outbox, server } = await setUpOutbox();
  server.setHandler(ROUTE, () => buildErrorResponse(500, 'internal_error'));
  await outbox.enqueue(renameOperation, 'Lan');

  await waitFor(async () => {
    await outbox.drain();
    expect(outbox.getItems()[0]?.status).toBe('failed');
  });

  expect(server.listRequests(ROUTE)).toHaveLength(5);
});

test('a refused item keeps its input and does not block the next item', async () => {
  const { outbox, server } = await setUpOutbox();
  server.setHandler(ROUTE, ({ body }) =>
    JSON.stringify(body).includes('invalid')
      ? buildErrorResponse(400, 'invalid', 'Chưa đúng.')
      : buildJsonResponse({})
  );

  await outbox.enqueue(renameOperation, 'invalid');
  await outbox.submit(renameOperation, 'Lan');

  expect(outbox.getItems()).toMatchObject([
    { payload: 'invalid', status: 'failed', error: { message: 'Chưa đúng.' } },
  ]);
});

test('submit throws a refusal and leaves no item', async () => {
  const { outbox, server } = await setUpOutbox();
  server.setHandler(ROUTE, () => buildErrorResponse(402, 'limit_reached'));

  await expect(outbox.submit(renameOperation, 'Lan')).rejects.toMatchObject({ status: 402 });

  expect(outbox.getItems()).toEqual([]);
});

describe('after the refresh token expires with an item queued', () => {
  async function expireSession() {
    const context = await setUpOutbox();
    const { manager, outbox, server } = context;
    server.setHandler(ROUTE, () => buildErrorResponse(401, 'not_authenticated'));
    server.setHandler('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_token'));
    await outbox.enqueue(renameOperation, 'Lan');
    await waitFor(() => expect(manager.getSession()).toBeNull());
    server.setResponse(ROUTE, {});

    async function signInAs(id: string) {
      const user = buildUser({ id });
      server.setResponse('POST /auth/verify', { accessToken: id, refreshToken: id, user });
      await manager.signIn(user.email, '123456');
      return manager.getSession()!.outbox;
    }
    return { ...context, signInAs };
  }

  test('another user neither sees nor sends the item', async () => {
    const { listSentNames, signInAs } = await expireSession();

    const outbox = await signInAs('user-2');
    await outbox.submit(renameOperation, 'Minh');

    expect(listSentNames()).toEqual(['Lan', 'Minh']);
  });

  test('the same user sends the item after signing in again', async () => {
    const { listSentNames, signInAs } = await expireSession();

    await signInAs('user-1');

    await waitFor(() => expect(listSentNames()).toEqual(['Lan', 'Lan']));
  });
});

test.each([
  ['sent', () => buildJsonResponse({})],
  ['queued', () => buildErrorResponse(503, 'unavailable')],
])(
  'submit resolves as %s when the database fails after the insert',
  async (expected, buildResponse) => {
    const { outbox, server, services } = await setUpOutbox();
    server.setHandler(ROUTE, () => {
      jest.spyOn(services.database, 'execute').mockRejectedValue(new Error('SQLITE_FULL'));
      return buildResponse();
    });

    expect(await outbox.submit(renameOperation, 'Lan')).toBe(expected);
  }
);
