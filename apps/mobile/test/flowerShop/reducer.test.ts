import { mapFlowers, type Flower } from '../../src/flowerShop/rules/catalog';
import { isStockLow } from '../../src/flowerShop/rules/nights';
import { evaluateSale } from '../../src/flowerShop/rules/pricing';
import { reduceGame, type GameAction } from '../../src/flowerShop/rules/reducer';
import { NEW_GAME, type Game, type Order } from '../../src/flowerShop/rules/state';

const OPEN_GAME: Game = { ...NEW_GAME, night: { ...NEW_GAME.night, phase: 'open' } };
const CLOSED_GAME: Game = { ...NEW_GAME, night: { ...NEW_GAME.night, phase: 'closed' } };
const ORDER: Order = { customer: 'student', stems: ['rose'], preference: 'daisy', budget: 60 };

const applyAction = (game: Game, action: GameAction) => reduceGame(game, action, () => 0.5);
const buildPurchase = (flower: Flower, count: number): GameAction => ({
  type: 'buyFlowers',
  quantities: { ...mapFlowers(() => 0), [flower]: count },
});

test.each<[string, Flower[], object]>([
  ['a missing stem halves the payment', ['daisy'], { starCount: 1, payment: 7, tip: 0 }],
  ['the order alone earns no tip', ['rose'], { starCount: 2, payment: 20, tip: 0 }],
  ['the preference earns a tip', ['rose', 'daisy'], { starCount: 3, payment: 34, tip: 7 }],
  ['the favorite flower adds to the tip', ['rose', 'daisy', 'tulip'], { payment: 59, tip: 21 }],
  ['the budget limits the payment', ['rose', 'rose', 'rose', 'rose'], { payment: 60 }],
])('%s', (_name, bouquet, expectedSale) => {
  expect(evaluateSale({ ...OPEN_GAME, bouquet }, ORDER)).toMatchObject(expectedSale);
});

test('a purchase costs more while the shop is open', () => {
  expect(applyAction(NEW_GAME, buildPurchase('rose', 2)).coins).toBe(96);
  expect(applyAction(OPEN_GAME, buildPurchase('rose', 2)).coins).toBe(84);
});

test.each<[string, GameAction]>([
  ['an unaffordable purchase', buildPurchase('rose', 11)],
  ['a locked flower', buildPurchase('orchid', 1)],
  ['a stem that is out of stock', { type: 'addStem', flower: 'lotus' }],
  ['selling an empty bouquet', { type: 'sell' }],
])('%s is not a move', (_name, action) => {
  expect(applyAction(OPEN_GAME, action)).toBe(OPEN_GAME);
});

test('a third of the stock wilts overnight', () => {
  expect(applyAction(CLOSED_GAME, { type: 'startNight' }).inventory.rose).toBe(4);
});

test('the jar prevents wilting', () => {
  const game: Game = { ...CLOSED_GAME, decorations: ['jar'] };

  expect(applyAction(game, { type: 'startNight' }).inventory.rose).toBe(6);
});

test('a player without coins or stock starts the next night with 100 coins', () => {
  const game = { ...CLOSED_GAME, coins: 0, inventory: mapFlowers(() => 0) };

  expect(applyAction(game, { type: 'startNight' }).coins).toBe(100);
});

test.each([
  [7, true],
  [8, false],
])('a stock of %i stems is low for four orders: %s', (stemCount, expected) => {
  const inventory = { ...mapFlowers(() => 0), rose: stemCount };

  expect(isStockLow({ ...NEW_GAME, inventory })).toBe(expected);
});
