import { useTranslation } from 'react-i18next';

import { formatNumber, useToday } from '../format';
import { useMealWeek } from './queries';

/** The line under this assistant's tile on the Assistants tab. */
export function useNutritionSummary(): string | undefined {
  const { t } = useTranslation();
  const day = useMealWeek(useToday()).data?.days.at(-1);
  if (!day) return undefined;
  if (day.meals.length === 0) return t('nutrition.emptySummary');
  return t('nutrition.summary', { kcal: formatNumber(day.totalKcal) });
}
