import { ApiError, createApiClient, NetworkError, readResponse } from '../../src/api';
import { buildErrorResponse, buildJsonResponse } from '../support/FakeServer';
import { buildUser, createTestServices } from '../support/services';
import { launchSession } from '../support/session';

async function setUpExpiredAccessToken() {
  const { server, services } = createTestServices();
  server.setHandler('GET /me', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? buildJsonResponse(buildUser())
      : buildErrorResponse(401, 'not_authenticated')
  );
  return { server, services, ...(await launchSession(services)) };
}

test('a request that exceeds the timeout throws NetworkError', async () => {
  const api = createApiClient({
    apiUrl: 'http://api.example.test',
    fetch: (_request, { signal }) =>
      new Promise((_resolve, reject) =>
        signal?.addEventListener('abort', () => reject(new Error('Aborted')))
      ),
    getLocale: () => 'vi',
    timeoutMs: 1,
  });

  await expect(readResponse(api.GET('/me'))).rejects.toBeInstanceOf(NetworkError);
});

test('a response whose body never completes throws NetworkError', async () => {
  const response = buildJsonResponse(buildUser());
  jest.spyOn(response, 'text').mockReturnValue(new Promise(() => undefined));
  const api = createApiClient({
    apiUrl: 'http://api.example.test',
    fetch: () => Promise.resolve(response),
    getLocale: () => 'vi',
    timeoutMs: 1,
  });

  await expect(readResponse(api.GET('/me'))).rejects.toBeInstanceOf(NetworkError);
});

test.each([200, 403, 502])('an HTML page with status %i throws NetworkError', async status => {
  const { server, services } = createTestServices();
  server.setHandler('GET /me', () => new Response('<html>Wi-Fi login</html>', { status }));
  const { session } = await launchSession(services);

  await expect(readResponse(session.api.GET('/me'))).rejects.toBeInstanceOf(NetworkError);
});

test('a refusal throws ApiError with the message of the server', async () => {
  const { server, services } = createTestServices();
  server.setHandler('GET /me', () => buildErrorResponse(400, 'invalid', 'Chưa đúng.'));
  const { session } = await launchSession(services);

  const error = await readResponse(session.api.GET('/me')).catch((cause: unknown) => cause);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 400, code: 'invalid', message: 'Chưa đúng.' });
});

test('concurrent 401 responses share one token refresh', async () => {
  const { server, session } = await setUpExpiredAccessToken();
  server.setResponse('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });

  await Promise.all([1, 2, 3].map(() => readResponse(session.api.GET('/me'))));

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are stored', async () => {
  const { server, services, session } = await setUpExpiredAccessToken();
  server.setResponse('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });

  await readResponse(session.api.GET('/me'));

  expect(services.tokenStore.tokens?.refreshToken).toBe('refresh-2');
});

test('a refresh lost to the network keeps the user signed in', async () => {
  const { manager, session } = await setUpExpiredAccessToken();

  await expect(readResponse(session.api.GET('/me'))).rejects.toBeInstanceOf(NetworkError);

  expect(manager.getSession()).toBe(session);
});
