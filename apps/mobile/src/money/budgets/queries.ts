import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import type { LocalMonth } from '../../format';
import { useSession, type Session } from '../../session';

export type BudgetStatus = Schemas['BudgetStatus'];
export type BudgetValues = Schemas['BudgetPayload'];

// Under 'transactions', so that every saved transaction refreshes the spent amounts.
export const budgetsKey = ['transactions', 'budgets'];

export function useBudgets(month: LocalMonth): UseQueryResult<BudgetStatus[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...budgetsKey, month],
    queryFn: () => readResponse(api.GET('/budgets', { params: { query: { month } } })),
  });
}

export async function saveBudget(
  { api, queryClient }: Session,
  body: Schemas['BudgetRequest']
): Promise<void> {
  await readResponse(api.POST('/budgets', { body }));
  await queryClient.invalidateQueries({ queryKey: budgetsKey });
}

export async function deleteBudget(
  { api, queryClient }: Session,
  { id, month }: BudgetStatus
): Promise<void> {
  await ignoreNotFound(
    readResponse(api.DELETE('/budgets/{id}', { params: { path: { id }, query: { month } } }))
  );
  await queryClient.invalidateQueries({ queryKey: budgetsKey });
}
