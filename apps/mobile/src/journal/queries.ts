import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useSession } from '../session';
import type { JournalEntry } from './entries';

const QUERY_KEY = ['journalEntries'];

type JournalPages = InfiniteData<Schemas['PaginatedJournalEntryList'], string>;

function listEntries(data: JournalPages | undefined): JournalEntry[] {
  return data?.pages.flatMap(page => page.results) ?? [];
}

/** The server's entries, newest first. */
export function useJournalQuery(): UseInfiniteQueryResult<JournalEntry[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      readResponse(
        api.GET('/journal-entries', { params: { query: { cursor: pageParam } }, signal })
      ),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: listEntries,
  });
}

export function getCachedEntries(queryClient: QueryClient): JournalEntry[] {
  return listEntries(queryClient.getQueryData<JournalPages>(QUERY_KEY));
}

export function invalidateJournal(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Shows an accepted write even if the connection drops before the next fetch. */
export async function updateCachedEntries(
  queryClient: QueryClient,
  update: (entries: JournalEntry[]) => JournalEntry[]
): Promise<void> {
  // A fetch that started before this write would overwrite it with older data.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData<JournalPages>(QUERY_KEY, data => {
    const pages = data?.pages ?? [{ next: null, results: [] }];
    // The refetch restores the page boundaries; it needs only the page count and the cursors.
    const results = update(listEntries(data));
    return {
      pageParams: data?.pageParams ?? [''],
      pages: pages.map((page, index) => ({ ...page, results: index === 0 ? results : [] })),
    };
  });
  void invalidateJournal(queryClient);
}
