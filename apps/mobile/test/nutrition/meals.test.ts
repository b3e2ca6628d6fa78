import { createDishSearch } from '../../src/nutrition/dishSearch';
import { getAdjacentQuantities, scaleItem } from '../../src/nutrition/meals';
import { buildItem } from './items';

const searchDishes = createDishSearch(
  [
    ['Canh bún', 'Crab noodles'],
    ['Bún chả cá', 'Fish cake noodle soup'],
    ['Bún chả', 'Grilled pork with noodles'],
    ['Đậu hũ', 'Tofu'],
  ].map(names => ({ item: buildItem(names[0] ?? ''), names }))
);

test.each([
  ['BUN CHA', 'Bún chả'],
  ['dau h', 'Đậu hũ'],
  ['tofu', 'Đậu hũ'],
  ['bún sứa', 'Bún chả'],
])('the search for "%s" ranks %s first', (query, expected) => {
  expect(searchDishes(query)[0]?.name).toBe(expected);
});

test('a search without a shared word has no results', () => {
  expect(searchDishes('lasagna')).toEqual([]);
});

test.each([
  [0.25, { smaller: undefined, larger: 0.5 }],
  [1.33, { smaller: 1, larger: 1.5 }],
  [50, { smaller: 49, larger: undefined }],
])('the portion control steps from %d to its neighbours', (quantity, expected) => {
  expect(getAdjacentQuantities(quantity)).toEqual(expected);
});

test('scaling rounds kcal half up, as the server does', () => {
  expect(scaleItem(buildItem('Phở'), 0.25).kcal).toBe(113);
});
