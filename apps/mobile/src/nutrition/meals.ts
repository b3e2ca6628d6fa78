import type { TFunction } from 'i18next';

import { constraints, type Schemas } from '../api';
import { formatNumber } from '../format';

export type MealItem = Schemas['MealItem'];
export type MealValues = Pick<Schemas['Meal'], 'eatenAt' | 'items'>;
export type IdentifiedMeal = MealValues & { id: string };

const FRACTIONAL_QUANTITIES = [0.25, 0.5, 0.75, 1.5, 2.5];
const WHOLE_QUANTITIES = Array.from(
  { length: constraints.MealItemRequest.quantity.maximum },
  (_, index) => index + 1
);
const QUANTITY_STEPS = [...FRACTIONAL_QUANTITIES, ...WHOLE_QUANTITIES].sort((a, b) => a - b);

/** The steps of the portion control on both sides of `quantity`; undefined past either end. */
export function getAdjacentQuantities(quantity: number): { smaller?: number; larger?: number } {
  return {
    smaller: QUANTITY_STEPS.filter(step => step < quantity).at(-1),
    larger: QUANTITY_STEPS.find(step => step > quantity),
  };
}

/** Previews the estimates for `quantity`. The server computes the ones that it stores. */
export function scaleItem(item: MealItem, quantity: number): MealItem {
  const { servingKcal, servingProteinG } = item;
  return {
    ...item,
    quantity,
    kcal: servingKcal === null ? null : Math.round(servingKcal * quantity),
    proteinG: servingProteinG === null ? null : servingProteinG * quantity,
  };
}

export function isUnknownItem(item: MealItem): boolean {
  return item.servingKcal === null;
}

export function sumKcal(items: MealItem[]): number {
  return items.reduce((total, item) => total + (item.kcal ?? 0), 0);
}

export function getMealName(items: MealItem[]): string {
  return items.map(item => item.name).join(', ');
}

/** Reads "450", "1.200" and "1,200 kcal"; NaN for any other text. */
export function parseKcal(text: string): number {
  const digits = /^\s*(\d+|\d{1,3}[., ]\d{3})\s*(?:k?cal\w*)?\s*$/i.exec(text)?.[1];
  return Number(digits?.replace(/\D/, ''));
}

export function formatKcal(kcal: number, t: TFunction): string {
  return t('nutrition.kcal', { kcal: formatNumber(kcal) });
}

/** Null when no item has a protein estimate. */
export function formatProtein(items: MealItem[], t: TFunction): string | null {
  if (items.every(item => item.proteinG === null)) return null;
  const grams = items.reduce((total, item) => total + (item.proteinG ?? 0), 0);
  return t('nutrition.protein', { grams: formatNumber(Math.round(grams)) });
}

export function formatPortion({ quantity, unit }: MealItem, t: TFunction): string {
  return t('nutrition.portion', { count: quantity, quantity: formatNumber(quantity), unit });
}
