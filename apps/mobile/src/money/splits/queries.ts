import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import { useSession, type Session } from '../../session';

export type Split = Schemas['Split'];
export type SplitValues = Schemas['SplitPayload'];

export const SPLITS_QUERY_KEY = ['splits'];

export function useSplits(): UseInfiniteQueryResult<Split[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: SPLITS_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      readResponse(api.GET('/splits', { params: { query: { cursor: pageParam } } })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.results),
  });
}

function invalidateSplits({ queryClient }: Session): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SPLITS_QUERY_KEY });
}

export async function createSplit(session: Session, body: Schemas['SplitRequest']): Promise<void> {
  await readResponse(session.api.POST('/splits', { body }));
  await invalidateSplits(session);
}

export async function updateSplit(session: Session, id: string, body: SplitValues): Promise<void> {
  await readResponse(session.api.PATCH('/splits/{id}', { params: { path: { id } }, body }));
  await invalidateSplits(session);
}

export async function deleteSplit(session: Session, id: string): Promise<void> {
  await ignoreNotFound(
    readResponse(session.api.DELETE('/splits/{id}', { params: { path: { id } } }))
  );
  await invalidateSplits(session);
}

export async function setMemberPaid(
  session: Session,
  id: string,
  body: Schemas['SplitPaymentRequest']
): Promise<void> {
  await readResponse(session.api.POST('/splits/{id}/payment', { params: { path: { id } }, body }));
  await invalidateSplits(session);
}
