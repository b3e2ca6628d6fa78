import type { Session } from '../session';

const READY_MESSAGE = 'ready';
const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const REFETCH_DELAY_MS = 300;

/** Refetches when the server reports a change. Returns the function that disconnects. */
export function openLiveConnection({
  api,
  credentials,
  queryClient,
  services,
}: Session): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let isClosed = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  // One write changes several views (a transaction changes budgets and usage), so every query is
  // marked stale and the mounted ones refetch. The delay merges a burst of changes.
  function scheduleRefetch(): void {
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(() => void queryClient.invalidateQueries(), REFETCH_DELAY_MS);
  }

  function handleOpen(): void {
    // Android ignores close() on a socket that is still connecting.
    if (!isClosed) socket.send(credentials.getTokens().accessToken);
  }

  function handleMessage(event: { data?: unknown }): void {
    // A "ready" after a closed socket follows a gap, in which changes may have been missed.
    if (event.data !== READY_MESSAGE || failureCount > 0) scheduleRefetch();
    failureCount = 0;
  }

  function handleClose(event: { code?: number }): void {
    if (isClosed) return;
    // An authenticated request refreshes an expired token, or ends a revoked session.
    if (event.code === UNAUTHORIZED_CLOSE_CODE) api.GET('/me').catch(() => undefined);
    const delayMs = INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount;
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, Math.min(delayMs, MAX_RECONNECT_DELAY_MS));
  }

  function openSocket(): void {
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    clearTimeout(refetchTimer);
    socket.close();
  };
}
