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

async function setUp() {
  const { server, services } = createTestServices();
  const { manager, session } = await launchSession(services, features);
  const listSentNames = () =>
    server.listRequests(ROUTE).map(({ body }) => (body as { displayName: string }).displayName);
  return { listSentNames, manager, outbox: session.outbox, server, services, session };
}

test('items are sent in order on reconnect', async () => {
  const { listSentNames, outbox, server, services } = await setUp();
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
  const { listSentNames, outbox, server, services, session } = await setUp();
  await outbox.submit(renameOperation, 'Lan');
  session.close();
  server.setResponse(ROUTE, {});

  const relaunched = await launchSession(services, features);

  await waitFor(() => expect(relaunched.session.outbox.getItems()).toEqual([]));
  expect(listSentNames()).toEqual(['Lan', 'Lan']);
});

test('a queued item is retried after a delay', async () => {
  const { outbox, server } = await setUp();
  await outbox.submit(renameOperation, 'Lan');

  server.setResponse(ROUTE, {});

  await waitFor(() => expect(outbox.getItems()).toEqual([]), { timeout: 30_000 });
});

test.each([408, 429, 500, 503])('status %i leaves the item queued', async status => {
  const { outbox, server } = await setUp();
  server.setHandler(ROUTE, () => buildErrorResponse(status, 'unavailable'));

  await expect(outbox.submit(renameOperation, 'Lan')).resolves.toBe('queued');
});

test('the fifth 500 fails the item', async () => {
  const { outbox, server } = await setUp();
  server.setHandler(ROUTE, () => buildErrorResponse(500, 'internal_error'));
  await outbox.enqueue(renameOperation, 'Lan');

  await waitFor(async () => {
    await outbox.drain();
    expect(outbox.getItems()[0]?.status).toBe('failed');
  });

  expect(server.listRequests(ROUTE)).toHaveLength(5);
});

test('a refused item keeps its input and does not block the next item', async () => {
  const { outbox, server } = await setUp();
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
  const { outbox, server } = await setUp();
  server.setHandler(ROUTE, () => buildErrorResponse(402, 'limit_reached'));

  await expect(outbox.submit(renameOperation, 'Lan')).rejects.toMatchObject({ status: 402 });

  expect(outbox.getItems()).toEqual([]);
});

describe('after the refresh token expires with an item queued', () => {
  async function expireSession() {
    const context = await setUp();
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
])('submit resolves as %s when the database fails after the insert', async (expected, respond) => {
  const { outbox, server, services } = await setUp();
  server.setHandler(ROUTE, () => {
    jest.spyOn(services.database, 'execute').mockRejectedValue(new Error('SQLITE_FULL'));
    return respond();
  });

  expect(await outbox.submit(renameOperation, 'Lan')).toBe(expected);
});
