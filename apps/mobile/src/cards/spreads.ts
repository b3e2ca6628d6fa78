import type { TFunction } from 'i18next';

import type { Schemas } from '../api';

export type CardDraw = Schemas['CardDraw'];
export type CardSpread = Schemas['CardSpread'];
export type DrawnCard = Schemas['DrawnCard'];

export const SPREADS = {
  tarot_one: { deck: 'tarot', positions: ['today'] },
  tarot_three: { deck: 'tarot', positions: ['past', 'present', 'invitation'] },
  lenormand_three: { deck: 'lenormand', positions: ['left', 'middle', 'right'] },
} as const satisfies Record<CardSpread, { deck: CardDraw['deck']; positions: string[] }>;

export function formatCardName(card: DrawnCard, t: TFunction): string {
  return card.reversed ? t('cards.reversedName', { name: card.name }) : card.name;
}

export function formatCardNames(draw: CardDraw, t: TFunction): string {
  return draw.cards.map(card => formatCardName(card, t)).join(', ');
}
