import { ApiError, NetworkError, type ErrorBody } from './errors';

interface ClientResult<Data> {
  data?: Data;
  error?: unknown;
  response: Pick<Response, 'headers' | 'ok' | 'status'>;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Returns the body of a successful call. Throws ApiError or NetworkError otherwise. */
export async function readResponse<Data>(call: Promise<ClientResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new NetworkError('The request did not complete', { cause });
  });
  if (response.ok && (data !== undefined || response.status === 204)) return data as Data;
  if (!isErrorBody(error)) {
    throw new NetworkError(`The response with status ${response.status} is not API JSON`);
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
  throw new ApiError(response.status, error, retryAfterSeconds);
}
