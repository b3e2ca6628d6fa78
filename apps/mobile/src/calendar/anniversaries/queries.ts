import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchAllPages, readResponse, type Schemas } from '../../api';
import { useToday, type LocalDate } from '../../format';
import { useOutboxItems, useSession, type Session } from '../../session';
import type { OutboxItem } from '../../storage';
import { findNextLunarOccurrence } from '../lunar';
import {
  ANNIVERSARIES_QUERY_KEY,
  applyWrite,
  writeAnniversaryOperation,
  type AnniversaryWrite,
} from './writes';

export type Anniversary = Schemas['Anniversary'];

export interface UpcomingAnniversary extends Anniversary {
  /** On or after today. Null only when today is outside the lunar table. */
  nextDate: LocalDate | null;
}

function fetchAnniversaries({ api }: Session): Promise<Anniversary[]> {
  return fetchAllPages(query => readResponse(api.GET('/anniversaries', { params: { query } })));
}

function applyQueuedWrites(stored: Anniversary[] | undefined, items: readonly OutboxItem[]) {
  return items
    .filter(item => item.type === writeAnniversaryOperation.type && item.status === 'queued')
    .map(item => item.payload as AnniversaryWrite)
    .reduce(applyWrite, stored ?? []);
}

/** The last list from the server, with this device's queued writes. It makes no request. */
export function getCachedAnniversaries({ queryClient, outbox }: Session): Anniversary[] {
  return applyQueuedWrites(queryClient.getQueryData(ANNIVERSARIES_QUERY_KEY), outbox.getItems());
}

/** Soonest first, with this device's queued writes. `query.data` is undefined until a first load. */
export function useAnniversaries(): {
  anniversaries: UpcomingAnniversary[];
  query: UseQueryResult<Anniversary[]>;
} {
  const session = useSession();
  const today = useToday();
  const items = useOutboxItems(writeAnniversaryOperation);
  const query = useQuery({
    queryKey: ANNIVERSARIES_QUERY_KEY,
    queryFn: () => fetchAnniversaries(session),
  });
  const anniversaries = useMemo(
    () =>
      applyQueuedWrites(query.data, items)
        .map(anniversary => ({
          ...anniversary,
          nextDate: findNextLunarOccurrence(anniversary, today),
        }))
        .sort(
          (first, second) =>
            Date.parse(first.nextDate ?? today) - Date.parse(second.nextDate ?? today)
        ),
    [query.data, items, today]
  );
  return { anniversaries, query };
}
