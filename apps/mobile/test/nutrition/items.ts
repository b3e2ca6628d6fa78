import type { MealItem } from '../../src/nutrition/meals';

export function buildItem(name: string, kcal = 450): MealItem {
  return {
    dishKey: name,
    name,
    unit: 'tô',
    quantity: 1,
    servingKcal: kcal,
    servingProteinG: 20,
    kcal,
    proteinG: 20,
  };
}
