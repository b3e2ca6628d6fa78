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
export type TransactionSummary = Schemas['TransactionSummary'];

export const transactionsKey = ['transactions'];

export function useTransactionPages(
  month: LocalMonth
): UseInfiniteQueryResult<InfiniteData<Schemas['PaginatedTransactionList']>> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...transactionsKey, month, 'pages'],
    queryFn: ({ pageParam }) =>
      readResponse(api.GET('/transactions', { params: { query: { month, cursor: pageParam } } })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
  });
}

export function useTransactionSummary(month: LocalMonth): UseQueryResult<TransactionSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...transactionsKey, month, 'summary'],
    queryFn: () => readResponse(api.GET('/transactions/summary', { params: { query: { month } } })),
  });
}

export function invalidateTransactions(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: transactionsKey });
}
