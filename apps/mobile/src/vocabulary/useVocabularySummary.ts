import { useTranslation } from 'react-i18next';

import { useLessonSummary } from './queries';

/** The line under this assistant's tile on the Assistants tab. */
export function useVocabularySummary(): string | undefined {
  const { t } = useTranslation();
  const summary = useLessonSummary().data;
  if (!summary) return undefined;
  const { remainingCount, dueCount } = summary;
  if (remainingCount > 0) return t('vocabulary.summary.remaining', { count: remainingCount });
  if (dueCount > 0) return t('vocabulary.summary.due', { count: dueCount });
  return t('vocabulary.summary.done');
}
