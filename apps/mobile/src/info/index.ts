import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { DigestAnswer } from './chat/DigestAnswer';
import { MarketAnswer } from './chat/MarketAnswer';
import { WeatherAnswer } from './chat/WeatherAnswer';

export * from './components/FreshnessLabel';
export * from './digest/DigestSection';
export * from './market/MarketCard';
export * from './useInfoOverview';
export * from './useInfoSummary';
export * from './weather/WeatherCard';

export const infoChatExtension: ChatExtension = {
  attachments: {
    digest: { Component: DigestAnswer, placement: 'row' },
    market: { Component: MarketAnswer, placement: 'row' },
    weather: { Component: WeatherAnswer, placement: 'row' },
  },
  suggestions: [{ assistantKey: 'info', getText: t => t('info.suggestion') }],
};

export const infoFeature: Feature = {};
