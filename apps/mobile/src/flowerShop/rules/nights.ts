import {
  countFlower,
  CUSTOMERS,
  FAVORITE_FLOWERS,
  FLOWER_DETAILS,
  getLevel,
  listUnlockedFlowers,
  mapFlowers,
  sumFlowers,
  type Customer,
  type Flower,
} from './catalog';
import { getBouquetPrice, LARGE_BOUQUET_SIZE } from './pricing';
import { EMPTY_NIGHT_TOTALS } from './state';
import type { Game, Order, Preference, RandomSource } from './state';

const BASE_ORDER_COUNT = 5;
const RAIN_PROBABILITY = 0.2;
const POPULAR_FLOWER_PROBABILITY = 0.4;
const MAX_COST_DEVIATION = 0.35;
const MAX_BUDGET_MARGIN = 40;
const CAT_BUDGET_FACTOR = 1.2;
const WILTED_FRACTION = 1 / 3;
/** Coins plus stock at base cost are topped up to this value, so that no state is a dead end. */
const MIN_ASSET_VALUE = 100;

function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Stems that satisfy `preference` when added to `stems`. The budget always covers them. */
export function listPreferredStems(stems: Flower[], preference: Preference): Flower[] {
  const kinds = [...new Set(stems)];
  switch (preference) {
    case 'large':
      return Array<Flower>(LARGE_BOUQUET_SIZE - stems.length).fill('daisy');
    case 'varied':
      return listUnlockedFlowers(0)
        .filter(flower => !kinds.includes(flower))
        .slice(0, 3 - kinds.length);
    case 'paired':
      return kinds.filter(flower => countFlower(stems, flower) % 2 === 1);
    default:
      return kinds.includes(preference) ? [] : [preference];
  }
}

function createOrder(
  game: Game,
  customer: Customer,
  popularFlower: Flower,
  random: RandomSource
): Order {
  const flowers = listUnlockedFlowers(game.starCount);
  const pickStem = () =>
    random() < POPULAR_FLOWER_PROBABILITY ? popularFlower : pickItem(flowers, random);
  const stems = [pickStem(), pickStem()];
  if (random() < 0.5) stems.push(pickItem(stems, random));
  const otherFlowers = flowers.filter(flower => !stems.includes(flower));
  const preference = pickItem<Preference>([...otherFlowers, 'large', 'varied', 'paired'], random);
  const price = getBouquetPrice([...stems, ...listPreferredStems(stems, preference)]);
  const budgetFactor = game.decorations.includes('cat') ? CAT_BUDGET_FACTOR : 1;
  const budget = Math.ceil(((price + random() * MAX_BUDGET_MARGIN) * budgetFactor) / 5) * 5;
  return { customer, stems, preference, budget };
}

function createOrders(game: Game, count: number, popular: Flower, random: RandomSource): Order[] {
  const flowers = listUnlockedFlowers(game.starCount);
  const customers = CUSTOMERS.filter(customer => flowers.includes(FAVORITE_FLOWERS[customer]));
  const orders: Order[] = [];
  while (orders.length < count) {
    const candidates = customers.filter(customer => customer !== orders.at(-1)?.customer);
    orders.push(createOrder(game, pickItem(candidates, random), popular, random));
  }
  return orders;
}

export function startNextNight(game: Game, random: RandomSource): Game {
  const wiltedFraction = game.decorations.includes('jar') ? 0 : WILTED_FRACTION;
  const inventory = mapFlowers(
    flower => game.inventory[flower] - Math.floor(game.inventory[flower] * wiltedFraction)
  );
  const stockValue = sumFlowers(flower => inventory[flower] * FLOWER_DETAILS[flower].baseCost);
  const giftCoins = Math.max(0, MIN_ASSET_VALUE - game.coins - stockValue);
  const popularFlower = pickItem(listUnlockedFlowers(game.starCount), random);
  const isRainy = random() < RAIN_PROBABILITY;
  const orderCount =
    BASE_ORDER_COUNT +
    Math.floor(getLevel(game.starCount) / 2) +
    (game.decorations.includes('star') ? 2 : 0) -
    (isRainy ? 2 : 0);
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
        Math.round(FLOWER_DETAILS[flower].baseCost * (1 + (random() * 2 - 1) * MAX_COST_DEVIATION))
      ),
      orders: createOrders(game, orderCount, popularFlower, random),
      wiltedCount: sumFlowers(flower => game.inventory[flower] - inventory[flower]),
      giftCoins,
    },
  };
}
