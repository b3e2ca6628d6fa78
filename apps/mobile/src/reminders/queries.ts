import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { fetchAllPages, readResponse, type ApiClient } from '../api';
import { useSession } from '../session';
import type { Reminder } from './types';
import {
  applyQueuedWrite,
  isReminderDecision,
  REMINDERS_QUERY_KEY,
  updateCachedReminders,
} from './writes';

function fetchReminders(api: ApiClient): Promise<Reminder[]> {
  return fetchAllPages(query => readResponse(api.GET('/reminders', { params: { query } })));
}

/** The stored reminders, with this device's queued writes. */
export function useReminders(): { reminders: Reminder[]; query: UseQueryResult<Reminder[]> } {
  const { api, outbox } = useSession();
  const query = useQuery({ queryKey: REMINDERS_QUERY_KEY, queryFn: () => fetchReminders(api) });
  const items = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  const { data } = query;
  const reminders = useMemo(() => items.reduce(applyQueuedWrite, data ?? []), [data, items]);
  return { reminders, query };
}

/** Keeps a card's reminder between its decision leaving the outbox and the next fetch. */
export function useCacheSentDecisions(): void {
  const { outbox, queryClient } = useSession();
  useEffect(() => {
    let previousItems = outbox.getItems();
    return outbox.subscribe(() => {
      const items = outbox.getItems();
      const sentItems = previousItems
        .filter(isReminderDecision)
        .filter(sentItem => !items.some(item => item.id === sentItem.id));
      previousItems = items;
      for (const item of sentItems) {
        updateCachedReminders(queryClient, reminders => applyQueuedWrite(reminders, item));
      }
    });
  }, [outbox, queryClient]);
}
