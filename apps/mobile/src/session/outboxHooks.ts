import { useMemo, useSyncExternalStore } from 'react';

import type { OutboxItem, OutboxOperation } from '../storage';
import { useSession } from './contexts';

/** The queued and failed items of one operation, oldest first. */
export function useOutboxItems<Payload>(
  operation: OutboxOperation<Payload>
): OutboxItem<Payload>[] {
  const { outbox } = useSession();
  const items = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  return useMemo(
    () => items.filter((item): item is OutboxItem<Payload> => item.type === operation.type),
    [items, operation]
  );
}

/** True while queued items wait for a retry; false while they are being sent. */
export function useIsOutboxWaiting(): boolean {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.isWaiting);
}
