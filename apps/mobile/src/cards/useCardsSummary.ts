import { useTranslation } from 'react-i18next';

import { useTodayDraws } from './queries';

/** The line under this assistant's tile on the Assistants tab. */
export function useCardsSummary(): string | undefined {
  const { t } = useTranslation();
  const draws = useTodayDraws().data;
  if (!draws) return undefined;
  const cards = draws[0]?.cards ?? [];
  const middleCard = cards[Math.floor(cards.length / 2)];
  return middleCard
    ? t('cards.summary.drawn', { name: middleCard.name })
    : t('cards.summary.undrawn');
}
