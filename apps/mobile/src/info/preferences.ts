import type { Schemas } from '../api';
import type { ValueDefinition } from '../storage';

export const NEWS_TOPICS: readonly Schemas['NewsTopic'][] = [
  'society',
  'world',
  'business',
  'health',
  'education',
  'sports',
];

export const cityPreference: ValueDefinition<Pick<Schemas['WeatherCity'], 'id' | 'name'>> = {
  key: 'info.city',
  defaultValue: { id: 'tp-ho-chi-minh', name: 'TP. Hồ Chí Minh' },
};

export const topicsPreference: ValueDefinition<typeof NEWS_TOPICS> = {
  key: 'info.topics',
  defaultValue: NEWS_TOPICS,
};
