import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { CardDrawAttachment } from './components/CardDrawAttachment';

export { DailyDraw } from './components/DailyDraw';
export { DrawHistorySheet, RecentDraws } from './components/DrawHistory';
export { useCardsSummary } from './useCardsSummary';

export const cardsChatExtension: ChatExtension = {
  attachments: { cardDraw: { Component: CardDrawAttachment, placement: 'row' } },
  suggestions: [{ assistantKey: 'cards', getText: t => t('cards.suggestion') }],
};
export const cardsFeature: Feature = {};
