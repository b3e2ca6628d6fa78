export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type Handler = (request: RecordedRequest) => Response | Promise<Response>;

export function buildJsonResponse(body: unknown, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), {
    headers: { 'Content-Type': 'application/json', ...headers },
    status,
  });
}

export function buildErrorResponse(status: number, code: string, message = code) {
  return buildJsonResponse({ code, message }, status);
}

/** Answers the app's requests in Jest. A route without a handler fails like a dropped connection. */
export class FakeServer {
  private readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  /** `route` is a method and a path: "POST /messages". */
  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, body: unknown, status = 200) {
    this.setHandler(route, () => buildJsonResponse(body, status));
  }

  listRequests(route: string) {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  readonly fetch = async (request: Request) => {
    const url = new URL(request.url);
    const text = await request.text();
    const recorded = {
      method: request.method,
      path: url.pathname,
      query: url.searchParams,
      headers: request.headers,
      body: text ? (JSON.parse(text) as unknown) : undefined,
    };
    this.requests.push(recorded);
    const handler = this.handlers.get(`${request.method} ${url.pathname}`);
    if (!handler) throw new TypeError('Network request failed');
    return handler(recorded);
  };
}
