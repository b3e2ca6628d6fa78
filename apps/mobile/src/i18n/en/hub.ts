import type { hub as vi } from '../vi/hub';

export const hub: typeof vi = {
  active: 'On',
  activeCount: '{{activeCount}}/{{maximum}} on',
  money: {
    title: 'Money',
    description: 'Spending, budgets',
    remaining: '{{amount}} left',
    spent: '{{amount}} spent',
  },
  english: { title: 'Vocabulary', description: 'New words daily' },
  nutrition: { title: 'Nutrition', description: 'Calories in meals' },
  info: { title: 'News', description: 'Weather, gold prices' },
  cards: { title: 'Cards', description: 'Tarot and Lenormand' },
  leisure: { title: 'Leisure', description: 'Films, books, flowers' },
};
