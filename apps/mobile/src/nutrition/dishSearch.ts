import type { Schemas } from '../api';
import { foldText } from '../format';
import type { MealItem } from './meals';

const MAX_RESULT_COUNT = 30;
// Listed before anything is typed.
const COMMON_DISH_KEYS = new Set([
  'pho_bo',
  'bun_bo_hue',
  'bun_cha',
  'hu_tieu',
  'mi_goi',
  'com_trang',
  'com_tam_suon',
  'com_van_phong',
  'banh_mi',
  'ca_phe_sua_da',
  'tra_sua',
  'trung_luoc',
]);

function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Zero without a shared word. Whole words, a shared first word and a short name rank higher. */
function scoreName(nameWords: string[], queryWords: string[]): number {
  const wordScores = queryWords.map((word, index): number => {
    if (nameWords.includes(word)) return 10;
    const isLastWord = index === queryWords.length - 1;
    return isLastWord && nameWords.some(nameWord => nameWord.startsWith(word)) ? 7 : 0;
  });
  const score = wordScores.reduce((total, wordScore) => total + wordScore, 0);
  if (score === 0) return 0;
  return score + (nameWords[0] === queryWords[0] ? 2 : 0) + 1 / nameWords.length;
}

/** Ignores case and diacritics. A partial match counts, so an unknown dish finds similar ones. */
export function createDishSearch(dishes: Schemas['Dish'][]): (query: string) => MealItem[] {
  const entries = dishes.map(({ item, names }) => ({ item, names: names.map(splitWords) }));
  return query => {
    if (query.trim() === '') {
      return dishes
        .map(({ item }) => item)
        .filter(item => COMMON_DISH_KEYS.has(item.dishKey ?? ''));
    }
    const queryWords = splitWords(query);
    return entries
      .map(({ item, names }) => ({
        item,
        score: Math.max(...names.map(nameWords => scoreName(nameWords, queryWords))),
      }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ item }) => item);
  };
}
