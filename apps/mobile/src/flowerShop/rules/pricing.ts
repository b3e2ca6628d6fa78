import {
  countFlower,
  FAVORITE_FLOWERS,
  FLOWER_DETAILS,
  listDistinctFlowers,
  sumFlowers,
  type Flower,
  type FlowerCounts,
} from './catalog';
import type { Game, Order, Preference } from './state';

export const LARGE_BOUQUET_SIZE = 5;
export const VARIED_FLOWER_COUNT = 3;
export const MAX_SALE_STAR_COUNT = 3;
const DELIVERY_COST_FACTOR = 1.5;
const MAX_REWARDED_STREAK = 5;
const TIP_RATES = { preference: 0.2, favorite: 0.15, streak: 0.04, chime: 0.1 };
const RAIN_TIP_FACTOR = 2;

export interface Sale {
  starCount: 1 | 2 | 3;
  payment: number;
  tip: number;
  hasFavorite: boolean;
}

export function getUnitCost({ night }: Game, flower: Flower): number {
  return Math.ceil(night.costs[flower] * (night.phase === 'open' ? DELIVERY_COST_FACTOR : 1));
}

export function getPurchaseCost(game: Game, quantities: FlowerCounts): number {
  return sumFlowers(flower => quantities[flower] * getUnitCost(game, flower));
}

export function getBouquetPrice(stems: Flower[]): number {
  return stems.reduce((total, flower) => total + FLOWER_DETAILS[flower].price, 0);
}

function isOrderFilled(order: Order, bouquet: Flower[]): boolean {
  return order.stems.every(stem => countFlower(bouquet, stem) >= countFlower(order.stems, stem));
}

function matchesPreference(preference: Preference, bouquet: Flower[]): boolean {
  switch (preference) {
    case 'large':
      return bouquet.length >= LARGE_BOUQUET_SIZE;
    case 'varied':
      return listDistinctFlowers(bouquet).length >= VARIED_FLOWER_COUNT;
    case 'paired':
      return bouquet.every(flower => countFlower(bouquet, flower) % 2 === 0);
    default:
      return bouquet.includes(preference);
  }
}

export function evaluateSale(game: Game, order: Order): Sale {
  const { bouquet, decorations, night, streak } = game;
  const payment = Math.min(getBouquetPrice(bouquet), order.budget);
  if (!isOrderFilled(order, bouquet)) {
    return { starCount: 1, payment: Math.ceil(payment / 2), tip: 0, hasFavorite: false };
  }
  const isPreferenceMet = matchesPreference(order.preference, bouquet);
  const hasFavorite = bouquet.includes(FAVORITE_FLOWERS[order.customer]);
  const preferenceRate =
    TIP_RATES.preference +
    TIP_RATES.streak * Math.min(streak, MAX_REWARDED_STREAK) +
    (decorations.includes('chime') ? TIP_RATES.chime : 0);
  const tipRate = (isPreferenceMet ? preferenceRate : 0) + (hasFavorite ? TIP_RATES.favorite : 0);
  const tip = Math.round(payment * tipRate * (night.isRainy ? RAIN_TIP_FACTOR : 1));
  return { starCount: isPreferenceMet ? 3 : 2, payment, tip, hasFavorite };
}
