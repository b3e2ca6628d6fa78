import type { cards as vi } from '../vi/cards';

export const cards: typeof vi = {
  title: 'Cards',
  disclaimer:
    'For fun and reflection only. Cards don’t tell the future, so don’t rely on them for important decisions.',
  spread: { tarot_one: 'Tarot ×1', tarot_three: 'Tarot ×3', lenormand_three: 'Lenormand' },
  position: {
    today: 'Card of the day',
    past: 'Past',
    present: 'Present',
    invitation: 'To ponder',
    left: 'Card 1',
    middle: 'Card 2',
    right: 'Card 3',
  },
  faceDown: '{{position}}: face down, tap to draw',
  reversed: 'Reversed',
  reversedName: '{{name}} (reversed)',
  prompt: 'Take a slow breath, think about your day, and we’ll turn the cards together.',
  otherSpreadPrompt: 'You’ve already drawn {{spread}} today. Drawing here replaces it.',
  drawOne: 'Draw today’s card',
  drawThree: 'Draw today’s 3 cards',
  readingTitle: 'Mun’s reading',
  cardHint: 'Tap a card to read it on its own.',
  offline: 'Your draws are still here. You can draw again once you’re back online.',
  redraw: {
    action: 'Redraw',
    title: 'Redraw today’s cards?',
    message: 'The new draw replaces the one you have: {{names}}.',
    keep: 'Keep',
  },
  history: {
    title: 'Earlier draws',
    open: 'Draw history',
    emptyTitle: 'No draws yet',
    emptyMessage: 'Mun keeps each day’s cards here for you to look back on.',
    loadMore: 'Show more',
  },
  open: 'Open Cards',
  suggestion: 'draw a card for me',
  summary: { drawn: 'Today: {{name}}', undrawn: 'No draw yet today' },
};
