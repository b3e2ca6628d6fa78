import type { ChatExtension } from '../../records';
import { formatKcal, getMealName, sumKcal } from '../meals';
import { MEALS_QUERY_KEY } from '../queries';
import { ProposedMealCard } from './ProposedMealCard';
import { SavedMealCard } from './SavedMealCard';

export const nutritionChatExtension: ChatExtension = {
  recordCards: {
    meal: {
      ProposedCard: ProposedMealCard,
      SavedCard: SavedMealCard,
      summarizeRecord: ({ items }, t) => `${getMealName(items)} · ${formatKcal(sumKcal(items), t)}`,
      queryKeys: [MEALS_QUERY_KEY],
    },
  },
  suggestions: [{ assistantKey: 'nutrition', getText: t => t('nutrition.suggestion') }],
};
