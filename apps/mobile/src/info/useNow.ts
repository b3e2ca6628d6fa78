import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time in milliseconds, so that a value on an open screen can become outdated. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
