import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readResponse, type Schemas } from '../../api';
import { useSession } from '../../session';
import { TRANSACTIONS_QUERY_KEY } from '../transactions/queries';
import { hasFilters, type SearchFilters } from './filters';

export const SEARCH_QUERY_KEY = [...TRANSACTIONS_QUERY_KEY, 'search'];
const RESULT_RETENTION_MS = 60_000;

/** Only the unfiltered list is kept for offline use, so that typing does not fill the cache. */
function getCacheOptions(filters: SearchFilters) {
  return hasFilters(filters) ? { gcTime: RESULT_RETENTION_MS, meta: { persist: false } } : {};
}

export function useSearchPages(
  filters: SearchFilters
): UseInfiniteQueryResult<InfiniteData<Schemas['PaginatedTransactionList']>> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'pages', filters],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(api.GET('/transactions', { params: { query: { ...filters, cursor } } })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
    ...getCacheOptions(filters),
  });
}

export function useSearchTotals(
  filters: SearchFilters
): UseQueryResult<Schemas['TransactionTotals']> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'totals', filters],
    queryFn: () => readResponse(api.GET('/transactions/totals', { params: { query: filters } })),
    placeholderData: keepPreviousData,
    ...getCacheOptions(filters),
  });
}
