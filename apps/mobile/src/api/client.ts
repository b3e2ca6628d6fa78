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

/**
 * Downloads the body, or rejects when `signal` aborts. On Android, the body methods of Expo's
 * fetch never settle if the connection fails after the headers, which would block the outbox.
 */
async function bufferResponse(response: Response, signal: AbortSignal): Promise<Response> {
  const { headers, status } = response;
  if (status === 204) return response;
  // React Native's Response does not decode an ArrayBuffer as UTF-8, so JSON is kept as a string.
  const isJson = headers.get('Content-Type')?.includes('json');
  const body = await new Promise<string | ArrayBuffer>((resolve, reject) => {
    const rejectBody = (): void => reject(new Error('Reading the response body timed out'));
    if (signal.aborted) rejectBody();
    signal.addEventListener('abort', rejectBody);
    (isJson ? response.text() : response.arrayBuffer()).then(resolve, reject);
  });
  return new Response(body, { headers, status });
}

export function createApiClient({
  apiUrl,
  credentials,
  fetch,
  getLocale,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  async function sendRequest(original: Request, accessToken?: string): Promise<Response> {
    // A body can be read once, and a request is sent again after a token refresh.
    const request = original.clone();
    request.headers.set('Accept-Language', getLocale());
    if (accessToken) request.headers.set('Authorization', `Bearer ${accessToken}`);
    const signal = AbortSignal.timeout(timeoutMs);
    return bufferResponse(await fetch(request, { signal }), signal);
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: request =>
      credentials
        ? credentials.authorize(accessToken => sendRequest(request, accessToken))
        : sendRequest(request),
  });
}
