import type { cards as vi } from '../vi/cards';

export const cards: typeof vi = {};
