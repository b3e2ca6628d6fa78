import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import type { LocalMonth } from '../../format';
import { useSession, type Session } from '../../session';
import { TRANSACTIONS_QUERY_KEY } from '../transactions/queries';

export type BudgetStatus = Schemas['BudgetStatus'];
export type BudgetValues = Schemas['BudgetPayload'];

// The prefix makes every write of a transaction refresh the spent amounts.
export const BUDGETS_QUERY_KEY = [...TRANSACTIONS_QUERY_KEY, 'budgets'];

export function useBudgets(month: LocalMonth): UseQueryResult<BudgetStatus[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...BUDGETS_QUERY_KEY, month],
    queryFn: () => readResponse(api.GET('/budgets', { params: { query: { month } } })),
  });
}

export async function saveBudget(
  { api, queryClient }: Session,
  body: Schemas['BudgetRequest']
): Promise<void> {
  await readResponse(api.POST('/budgets', { body }));
  await queryClient.invalidateQueries({ queryKey: BUDGETS_QUERY_KEY });
}

export async function deleteBudget(
  { api, queryClient }: Session,
  { id, month }: Pick<BudgetStatus, 'id' | 'month'>
): Promise<void> {
  await ignoreNotFound(
    readResponse(api.DELETE('/budgets/{id}', { params: { path: { id }, query: { month } } }))
  );
  await queryClient.invalidateQueries({ queryKey: BUDGETS_QUERY_KEY });
}
