import { createDishSearch } from '../../src/nutrition/dishSearch';
import { getWeekEndDate } from '../../src/nutrition/diary/weeks';
import { getAdjacentQuantities, parseKcal, scaleItem } from '../../src/nutrition/meals';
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

test.each([
  ['450', 450],
  ['1.200', 1200],
  [' 1,200 kcal ', 1200],
  ['', NaN],
  ['4,5', NaN],
  ['-20', NaN],
])('the kcal text "%s" is parsed as %d', (text, expected) => {
  expect(parseKcal(text)).toBe(expected);
});

test.each([
  ['2027-01-28', '2027-01-28'],
  ['2027-01-22', '2027-01-28'],
  ['2027-01-21', '2027-01-21'],
])('on 2027-01-28, the week that contains %s ends on %s', (date, expected) => {
  expect(getWeekEndDate(date, '2027-01-28')).toBe(expected);
});
