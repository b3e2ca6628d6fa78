import type { assistants as vi } from '../vi/assistants';

export const assistants: typeof vi = {
  money: { name: 'Ủn', role: 'Money', skills: 'Spending, budgets,\ndebts, split bills' },
  english: { name: 'Két', role: 'English', skills: 'New words daily,\ngentle reviews' },
  nutrition: { name: 'Bơ', role: 'Nutrition', skills: 'Calories from a line\nor a photo' },
  info: { name: 'Mây', role: 'News', skills: 'Weather, gold, rates,\nevening digest' },
  cards: { name: 'Mun', role: 'Cards', skills: 'Tarot and Lenormand\nfor the day' },
  leisure: { name: 'Bông', role: 'Leisure', skills: 'Films, books and\na flower shop' },
};
