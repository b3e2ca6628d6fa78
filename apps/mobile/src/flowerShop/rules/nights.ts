import {
  countFlower,
  CUSTOMERS,
  FAVORITE_FLOWERS,
  FLOWER_DETAILS,
  getLevel,
  listDistinctFlowers,
  listUnlockedFlowers,
  mapFlowers,
  sumFlowers,
  type Customer,
  type Flower,
} from './catalog';
import { getBouquetPrice, LARGE_BOUQUET_SIZE, VARIED_FLOWER_COUNT } from './pricing';
import { EMPTY_NIGHT_TOTALS } from './state';
import type { Game, Order, Preference, RandomSource } from './state';

const BASE_ORDER_COUNT = 5;
const MIN_ORDER_STEM_COUNT = 2;
const STAR_EXTRA_ORDER_COUNT = 2;
const RAIN_LOST_ORDER_COUNT = 2;
const RAIN_PROBABILITY = 0.2;
const POPULAR_FLOWER_PROBABILITY = 0.4;
const MAX_COST_DEVIATION = 0.35;
const MAX_BUDGET_MARGIN = 40;
const BUDGET_STEP = 5;
const CAT_BUDGET_FACTOR = 1.2;
const WILTED_FRACTION = 1 / 3;
/** Coins plus stock at base cost are topped up to this value, so that a sale is always possible. */
const MIN_ASSET_VALUE = 100;

function pickItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Stems that satisfy `preference` when added to `stems`. The budget always covers them. */
export function listPreferredStems(stems: Flower[], preference: Preference): Flower[] {
  const flowers = listDistinctFlowers(stems);
  switch (preference) {
    case 'large':
      return Array<Flower>(LARGE_BOUQUET_SIZE - stems.length).fill('daisy');
    case 'varied':
      return listUnlockedFlowers(0)
        .filter(flower => !flowers.includes(flower))
        .slice(0, VARIED_FLOWER_COUNT - flowers.length);
    case 'paired':
      return flowers.filter(flower => countFlower(stems, flower) % 2 === 1);
    default:
      return flowers.includes(preference) ? [] : [preference];
  }
}

function createOrder(
  game: Game,
  customer: Customer,
  popularFlower: Flower,
  getRandom: RandomSource
): Order {
  const flowers = listUnlockedFlowers(game.starCount);
  const pickStem = () =>
    getRandom() < POPULAR_FLOWER_PROBABILITY ? popularFlower : pickItem(flowers, getRandom);
  const stems = Array.from({ length: MIN_ORDER_STEM_COUNT }, pickStem);
  if (getRandom() < 0.5) stems.push(pickItem(stems, getRandom));
  const otherFlowers = flowers.filter(flower => !stems.includes(flower));
  const preference = pickItem<Preference>(
    [...otherFlowers, 'large', 'varied', 'paired'],
    getRandom
  );
  const price = getBouquetPrice([...stems, ...listPreferredStems(stems, preference)]);
  const budgetFactor = game.decorations.includes('cat') ? CAT_BUDGET_FACTOR : 1;
  const unroundedBudget = (price + getRandom() * MAX_BUDGET_MARGIN) * budgetFactor;
  const budget = Math.ceil(unroundedBudget / BUDGET_STEP) * BUDGET_STEP;
  return { customer, stems, preference, budget };
}

function createOrders(
  game: Game,
  orderCount: number,
  popularFlower: Flower,
  getRandom: RandomSource
): Order[] {
  const flowers = listUnlockedFlowers(game.starCount);
  const customers = CUSTOMERS.filter(customer => flowers.includes(FAVORITE_FLOWERS[customer]));
  const orders: Order[] = [];
  while (orders.length < orderCount) {
    const candidates = customers.filter(customer => customer !== orders.at(-1)?.customer);
    orders.push(createOrder(game, pickItem(candidates, getRandom), popularFlower, getRandom));
  }
  return orders;
}

/** True when the stock cannot fill the night's orders even at their minimum size. */
export function isStockLow({ inventory, night }: Game): boolean {
  return sumFlowers(flower => inventory[flower]) < night.orders.length * MIN_ORDER_STEM_COUNT;
}

export function startNextNight(game: Game, getRandom: RandomSource): Game {
  const wiltedFraction = game.decorations.includes('jar') ? 0 : WILTED_FRACTION;
  const inventory = mapFlowers(
    flower => game.inventory[flower] - Math.floor(game.inventory[flower] * wiltedFraction)
  );
  const stockValue = sumFlowers(flower => inventory[flower] * FLOWER_DETAILS[flower].baseCost);
  const giftCoins = Math.max(0, MIN_ASSET_VALUE - game.coins - stockValue);
  const popularFlower = pickItem(listUnlockedFlowers(game.starCount), getRandom);
  const isRainy = getRandom() < RAIN_PROBABILITY;
  const orderCount =
    BASE_ORDER_COUNT +
    Math.floor(getLevel(game.starCount) / 2) +
    (game.decorations.includes('star') ? STAR_EXTRA_ORDER_COUNT : 0) -
    (isRainy ? RAIN_LOST_ORDER_COUNT : 0);
  return {
    ...game,
    coins: game.coins + giftCoins,
    inventory,
    night: {
      ...EMPTY_NIGHT_TOTALS,
      number: game.night.number + 1,
      phase: 'preparing',
      popularFlower,
      isRainy,
      costs: mapFlowers(flower =>
        Math.round(
          FLOWER_DETAILS[flower].baseCost * (1 + (getRandom() * 2 - 1) * MAX_COST_DEVIATION)
        )
      ),
      orders: createOrders(game, orderCount, popularFlower, getRandom),
      wiltedCount: sumFlowers(flower => game.inventory[flower] - inventory[flower]),
      giftCoins,
    },
  };
}
