import type { ChatExtension } from '../records';
import { CardDrawAttachment } from './components/CardDrawAttachment';

export { DailyDraw } from './components/DailyDraw';
export { DrawHistorySheet } from './components/DrawHistorySheet';
export { RecentDraws } from './components/RecentDraws';
export { useCardsSummary } from './useCardsSummary';

export const cardsChatExtension: ChatExtension = {
  attachments: { cardDraw: { Component: CardDrawAttachment, placement: 'row' } },
  suggestions: [{ assistantKey: 'cards', getText: t => t('cards.suggestion') }],
};
