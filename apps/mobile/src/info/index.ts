import type { ChatExtension } from '../records';
import { DigestAnswer } from './chat/DigestAnswer';
import { MarketAnswer } from './chat/MarketAnswer';
import { WeatherAnswer } from './chat/WeatherAnswer';

export { FreshnessLabel } from './components/FreshnessLabel';
export { DigestSection } from './digest/DigestSection';
export { MarketCard } from './market/MarketCard';
export { useInfoOverview } from './useInfoOverview';
export { useInfoSummary } from './useInfoSummary';
export { useOpenLink } from './useOpenLink';
export { WeatherCard } from './weather/WeatherCard';

export const infoChatExtension: ChatExtension = {
  attachments: {
    digest: { Component: DigestAnswer, placement: 'row' },
    market: { Component: MarketAnswer, placement: 'row' },
    weather: { Component: WeatherAnswer, placement: 'row' },
  },
  suggestions: [{ assistantKey: 'info', getText: t => t('info.suggestion') }],
};
