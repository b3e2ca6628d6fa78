import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readResponse, type Schemas } from '../../api';
import type { LocalMonth } from '../../format';
import { useSession } from '../../session';

export type Transaction = Schemas['Transaction'];
export type TransactionValues = Schemas['TransactionPayload'];
export type TransactionSummary = Schemas['TransactionSummary'];

export const TRANSACTIONS_QUERY_KEY = ['transactions'];

export function useTransactionPages(
  month: LocalMonth
): UseInfiniteQueryResult<InfiniteData<Schemas['PaginatedTransactionList']>> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...TRANSACTIONS_QUERY_KEY, month, 'pages'],
    queryFn: ({ pageParam }) =>
      readResponse(api.GET('/transactions', { params: { query: { month, cursor: pageParam } } })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
  });
}

export function useTransactionSummary(month: LocalMonth): UseQueryResult<TransactionSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...TRANSACTIONS_QUERY_KEY, month, 'summary'],
    queryFn: () => readResponse(api.GET('/transactions/summary', { params: { query: { month } } })),
  });
}

export function invalidateTransactions(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TRANSACTIONS_QUERY_KEY });
}
