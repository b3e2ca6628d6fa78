import type { Schemas } from '../api';

export type Answer = Schemas['VocabularyAnswerRequest'];
export type Entry = Schemas['VocabularyEntry'];
export type Lesson = Schemas['VocabularyLesson'];
export type Level = Lesson['summary']['level'];
export type Word = Schemas['VocabularyWord'];

/** Returns `lesson` as it is once the server has `answer`. It is idempotent. */
export function applyAnswer(lesson: Lesson, { wordId, isKnown }: Answer): Lesson {
  const status = isKnown ? 'known' : 'review';
  const reviews = lesson.reviews.filter(word => word.id !== wordId);
  const dueCount = lesson.summary.dueCount - (lesson.reviews.length - reviews.length);
  return {
    summary: { ...lesson.summary, dueCount },
    words: lesson.words.map(word => (word.id === wordId ? { ...word, status } : word)),
    reviews,
  };
}

/** Today's new words come before the reviews. */
export function findNextWord({ words, reviews }: Lesson): Word | undefined {
  return words.find(word => word.status === 'new') ?? reviews[0];
}
