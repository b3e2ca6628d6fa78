import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import { useSession, type Session } from '../../session';

export type Debt = Schemas['Debt'];
export type DebtDirection = Schemas['DebtDirection'];
export type DebtSummary = Schemas['DebtSummary'];
export type DebtValues = Schemas['DebtPayload'] & { settled?: boolean };
export type RepaymentValues = Omit<Schemas['DebtRepaymentRequest'], 'id'>;

export const DEBTS_QUERY_KEY = ['debts'];

export function useDebts(): UseInfiniteQueryResult<Debt[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...DEBTS_QUERY_KEY, 'pages'],
    queryFn: ({ pageParam }) =>
      readResponse(api.GET('/debts', { params: { query: { cursor: pageParam } } })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.results),
  });
}

export function useDebtSummary(): UseQueryResult<DebtSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...DEBTS_QUERY_KEY, 'summary'],
    queryFn: () => readResponse(api.GET('/debts/summary')),
  });
}

function invalidateDebts({ queryClient }: Session): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DEBTS_QUERY_KEY });
}

export async function createDebt(session: Session, body: Schemas['DebtRequest']): Promise<void> {
  await readResponse(session.api.POST('/debts', { body }));
  await invalidateDebts(session);
}

export async function updateDebt(
  session: Session,
  id: string,
  body: Partial<DebtValues>
): Promise<void> {
  await readResponse(session.api.PATCH('/debts/{id}', { params: { path: { id } }, body }));
  await invalidateDebts(session);
}

export async function deleteDebt(session: Session, id: string): Promise<void> {
  await ignoreNotFound(
    readResponse(session.api.DELETE('/debts/{id}', { params: { path: { id } } }))
  );
  await invalidateDebts(session);
}

export async function createRepayment(
  session: Session,
  body: Schemas['DebtRepaymentRequest']
): Promise<void> {
  await readResponse(session.api.POST('/debt-repayments', { body }));
  await invalidateDebts(session);
}

export async function deleteRepayment(session: Session, id: string): Promise<void> {
  await ignoreNotFound(
    readResponse(session.api.DELETE('/debt-repayments/{id}', { params: { path: { id } } }))
  );
  await invalidateDebts(session);
}
