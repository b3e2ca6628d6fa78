import { useSyncExternalStore } from 'react';

import { getToday, type LocalDate } from './localDate';

const POLL_INTERVAL_MS = 10_000;

// Polling also covers a change of time zone and a return from the background.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Today's date. The component renders again when the date changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
