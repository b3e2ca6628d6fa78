import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { readResponse } from '../api';
import { useToday } from '../format';
import { useSession } from '../session';
import type { Level } from './lesson';

const HISTORY_PAGE_SIZE = 20;

export const VOCABULARY_QUERY_KEY = ['vocabulary'];
export const LESSON_QUERY_KEY = [...VOCABULARY_QUERY_KEY, 'lesson'];

/** The request assigns today's words, so only the Vocabulary screen calls this hook. */
export function useLesson() {
  const { api } = useSession();
  const today = useToday();
  return useQuery({
    queryKey: [...LESSON_QUERY_KEY, today],
    queryFn: () => readResponse(api.GET('/vocabulary/lesson')),
  });
}

export function useWordHistory() {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...VOCABULARY_QUERY_KEY, 'history'],
    queryFn: ({ pageParam }) =>
      readResponse(
        api.GET('/vocabulary/history', {
          params: { query: { cursor: pageParam, limit: HISTORY_PAGE_SIZE } },
        })
      ),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.results),
  });
}

export function useSetLevel() {
  const { api, outbox, queryClient } = useSession();
  return useMutation({
    mutationFn: async (level: Level) => {
      // The server replaces unanswered words, so it needs the queued answers first.
      await outbox.drain();
      return readResponse(api.PUT('/vocabulary/settings', { body: { level } }));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VOCABULARY_QUERY_KEY }),
  });
}

export function useLessonSummary() {
  const { api } = useSession();
  const today = useToday();
  return useQuery({
    queryKey: [...VOCABULARY_QUERY_KEY, 'summary', today],
    queryFn: () => readResponse(api.GET('/vocabulary/summary')),
  });
}
