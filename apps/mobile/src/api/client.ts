import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '../native';
import type { Credentials } from './credentials';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions extends Pick<Services, 'apiUrl' | 'fetch'> {
  getLocale: () => string;
  /** Omitted for the routes that precede sign-in. */
  credentials?: Credentials;
  timeoutMs?: number;
}

export function createApiClient({
  apiUrl,
  credentials,
  fetch,
  getLocale,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  function sendRequest(original: Request, accessToken?: string): Promise<Response> {
    // A body can be read once, and a request is sent again after a token refresh.
    const request = original.clone();
    request.headers.set('Accept-Language', getLocale());
    if (accessToken) request.headers.set('Authorization', `Bearer ${accessToken}`);
    return fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: request =>
      credentials
        ? credentials.authorize(accessToken => sendRequest(request, accessToken))
        : sendRequest(request),
  });
}
