import { useIsOnline, useIsOutboxWaiting } from '../session';

/** True while a queued item is shown as waiting; false while it is shown as being sent. */
export function useIsDeliveryDelayed(): boolean {
  const isOnline = useIsOnline();
  return useIsOutboxWaiting() || !isOnline;
}
