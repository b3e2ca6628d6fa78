import { readResponse } from '../api';
import { useSession } from '../session';
import type { OutboxOperation } from '../storage';
import { applyAnswer, type Answer, type Lesson, type Word } from './lesson';
import { LESSON_QUERY_KEY, VOCABULARY_QUERY_KEY } from './queries';

export const answerOperation: OutboxOperation<Answer> = {
  type: 'vocabulary.answer',
  async send(body, { api, queryClient }) {
    await readResponse(api.POST('/vocabulary/answers', { body }));
    // The cache keeps the answer even if the refetch fails.
    queryClient.setQueriesData<Lesson>(
      { queryKey: LESSON_QUERY_KEY },
      lesson => lesson && applyAnswer(lesson, body)
    );
    await queryClient.invalidateQueries({ queryKey: VOCABULARY_QUERY_KEY });
  },
};

export function useAnswerWord(): (word: Word, isKnown: boolean) => Promise<string> {
  const { outbox, services } = useSession();
  return (word, isKnown) =>
    outbox.enqueue(answerOperation, {
      id: services.generateId(),
      wordId: word.id,
      isKnown,
      answeredAt: new Date().toISOString(),
    });
}
