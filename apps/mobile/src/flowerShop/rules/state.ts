import { FLOWER_DETAILS, mapFlowers } from './catalog';
import type { Customer, Decoration, Flower, FlowerCounts } from './catalog';

/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

/** A flower to include, or a property of the whole bouquet. */
export type Preference = Flower | 'large' | 'varied' | 'paired';

export interface Order {
  customer: Customer;
  stems: Flower[];
  preference: Preference;
  budget: number;
}

export interface Night {
  number: number;
  phase: 'preparing' | 'open' | 'closed';
  popularFlower: Flower;
  isRainy: boolean;
  costs: FlowerCounts;
  orders: Order[];
  orderIndex: number;
  revenue: number;
  tips: number;
  expenses: number;
  starCount: number;
  wiltedCount: number;
  giftCoins: number;
}

/** A stored format: saves on devices and on the server have this shape. */
export interface Game {
  moveCount: number;
  coins: number;
  starCount: number;
  /** Consecutive three-star sales. */
  streak: number;
  bestProfit: number;
  isTutorialDone: boolean;
  /** Includes the stems in `bouquet`. */
  inventory: FlowerCounts;
  bouquet: Flower[];
  decorations: Decoration[];
  knownFavorites: Customer[];
  night: Night;
}

export const EMPTY_NIGHT_TOTALS = {
  orderIndex: 0,
  revenue: 0,
  tips: 0,
  expenses: 0,
  starCount: 0,
  wiltedCount: 0,
  giftCoins: 0,
};

/** The first night is fixed, so that it introduces one kind of preference at a time. */
export const NEW_GAME: Game = {
  moveCount: 0,
  coins: 120,
  starCount: 0,
  streak: 0,
  bestProfit: 0,
  isTutorialDone: false,
  inventory: { daisy: 6, rose: 6, tulip: 2, lotus: 0, apricot: 0, orchid: 0 },
  bouquet: [],
  decorations: [],
  knownFavorites: [],
  night: {
    ...EMPTY_NIGHT_TOTALS,
    number: 1,
    phase: 'preparing',
    popularFlower: 'rose',
    isRainy: false,
    costs: mapFlowers(flower => FLOWER_DETAILS[flower].baseCost),
    orders: [
      { customer: 'neighbor', stems: ['rose', 'rose'], preference: 'daisy', budget: 60 },
      { customer: 'student', stems: ['rose', 'daisy'], preference: 'tulip', budget: 65 },
      { customer: 'courier', stems: ['rose', 'tulip'], preference: 'varied', budget: 70 },
      { customer: 'neighbor', stems: ['rose', 'daisy', 'daisy'], preference: 'large', budget: 90 },
    ],
  },
};

export function getCurrentOrder({ night }: Game): Order | undefined {
  return night.phase === 'open' ? night.orders[night.orderIndex] : undefined;
}

export function getProfit({ revenue, tips, expenses }: Night): number {
  return revenue + tips - expenses;
}
