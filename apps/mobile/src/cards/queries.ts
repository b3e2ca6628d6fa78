import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useToday } from '../format';
import { useSession } from '../session';

const QUERY_KEY = ['card-draws'];

function useTodayQueryKey() {
  return [...QUERY_KEY, 'today', useToday()];
}

export function useTodayDraws() {
  const { api } = useSession();
  return useQuery({
    queryKey: useTodayQueryKey(),
    queryFn: ({ signal }) => readResponse(api.GET('/card-draws/today', { signal })),
    select: response => response.draws,
    // A chat message or a change of locale alters the response without a write to this resource.
    staleTime: 0,
  });
}

export function useDrawHistory() {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEY, 'history'],
    queryFn: ({ pageParam, signal }) =>
      readResponse(api.GET('/card-draws', { params: { query: { cursor: pageParam } }, signal })),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.results),
    staleTime: 0,
  });
}

export function useDrawCards() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const queryKey = useTodayQueryKey();
  return useMutation({
    mutationFn: (body: Schemas['NewCardDrawRequest']) =>
      readResponse(api.POST('/card-draws', { body })),
    onSuccess: async draw => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Schemas['DailyCardDraws']>(queryKey, cached => ({
        draws: [draw, ...(cached?.draws ?? []).filter(({ deck }) => deck !== draw.deck)],
      }));
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });
}
