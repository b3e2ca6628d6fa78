import { useMemo, useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 1_000;

// Polling, unlike a timeout, also covers a change of the clock and a return from the background.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. The component renders again when it changes. */
export function useCurrentMinute(): Date {
  const minute = useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
