import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { answerOperation } from './answers';
import { VocabularyAttachment } from './components/VocabularyAttachment';

export { LessonDeck } from './components/LessonDeck';
export { LessonSkeleton } from './components/LessonSkeleton';
export { LevelSheet } from './components/LevelSheet';
export { WordHistory } from './components/WordHistory';
export { useLesson } from './queries';
export { useVocabularySummary } from './useVocabularySummary';

export const vocabularyChatExtension: ChatExtension = {
  attachments: { vocabulary: { Component: VocabularyAttachment, placement: 'row' } },
  suggestions: [{ assistantKey: 'english', getText: t => t('vocabulary.suggestion') }],
};
export const vocabularyFeature: Feature = { outboxOperations: [answerOperation] };
