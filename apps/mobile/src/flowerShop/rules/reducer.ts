import {
  countFlower,
  DECORATION_DETAILS,
  FLOWERS,
  getLevel,
  listUnlockedFlowers,
  mapFlowers,
  MAX_BOUQUET_SIZE,
  MAX_STOCK,
  type Decoration,
  type Flower,
  type FlowerCounts,
} from './catalog';
import { startNextNight } from './nights';
import { evaluateSale, getPurchaseCost, MAX_SALE_STAR_COUNT } from './pricing';
import { getCurrentOrder, getProfit, type Game, type RandomSource } from './state';

export type GameAction =
  | { type: 'buyFlowers'; quantities: FlowerCounts }
  | { type: 'buyDecoration'; decoration: Decoration }
  | { type: 'addStem'; flower: Flower }
  | { type: 'finishTutorial' | 'openShop' | 'removeStem' | 'sell' | 'skipOrder' | 'startNight' };

export function canBuyFlowers(game: Game, quantities: FlowerCounts): boolean {
  const unlockedFlowers = listUnlockedFlowers(game.starCount);
  const cost = getPurchaseCost(game, quantities);
  const isValidQuantity = (flower: Flower) =>
    quantities[flower] >= 0 &&
    quantities[flower] <=
      (unlockedFlowers.includes(flower) ? MAX_STOCK - game.inventory[flower] : 0);
  return cost > 0 && cost <= game.coins && FLOWERS.every(isValidQuantity);
}

export function canBuyDecoration(game: Game, decoration: Decoration): boolean {
  const { cost, level } = DECORATION_DETAILS[decoration];
  return (
    !game.decorations.includes(decoration) &&
    cost <= game.coins &&
    level <= getLevel(game.starCount)
  );
}

export function getAvailableCount(game: Game, flower: Flower): number {
  return game.inventory[flower] - countFlower(game.bouquet, flower);
}

export function canAddStem(game: Game, flower: Flower): boolean {
  return (
    game.night.phase === 'open' &&
    game.bouquet.length < MAX_BOUQUET_SIZE &&
    getAvailableCount(game, flower) > 0
  );
}

function buyFlowers(game: Game, quantities: FlowerCounts): Game {
  const cost = getPurchaseCost(game, quantities);
  return {
    ...game,
    coins: game.coins - cost,
    inventory: mapFlowers(flower => game.inventory[flower] + quantities[flower]),
    night: { ...game.night, expenses: game.night.expenses + cost },
  };
}

function buyDecoration(game: Game, decoration: Decoration): Game {
  const coins = game.coins - DECORATION_DETAILS[decoration].cost;
  return { ...game, coins, decorations: [...game.decorations, decoration] };
}

function advanceOrder(game: Game): Game {
  const night = { ...game.night, orderIndex: game.night.orderIndex + 1 };
  if (night.orderIndex < night.orders.length) return { ...game, bouquet: [], night };
  const bestProfit = Math.max(game.bestProfit, getProfit(night));
  return { ...game, bestProfit, bouquet: [], night: { ...night, phase: 'closed' } };
}

function sellBouquet(game: Game): Game {
  const order = getCurrentOrder(game);
  if (!order || game.bouquet.length === 0) return game;
  const { hasFavorite, payment, starCount, tip } = evaluateSale(game, order);
  const { knownFavorites, night } = game;
  const isDiscovery = hasFavorite && !knownFavorites.includes(order.customer);
  return advanceOrder({
    ...game,
    coins: game.coins + payment + tip,
    starCount: game.starCount + starCount,
    streak: starCount === MAX_SALE_STAR_COUNT ? game.streak + 1 : 0,
    inventory: mapFlowers(flower => getAvailableCount(game, flower)),
    knownFavorites: isDiscovery ? [...knownFavorites, order.customer] : knownFavorites,
    night: {
      ...night,
      revenue: night.revenue + payment,
      tips: night.tips + tip,
      starCount: night.starCount + starCount,
    },
  });
}

function applyAction(game: Game, action: GameAction, getRandom: RandomSource): Game {
  const { bouquet, night } = game;
  switch (action.type) {
    case 'finishTutorial':
      return game.isTutorialDone ? game : { ...game, isTutorialDone: true };
    case 'buyFlowers':
      return canBuyFlowers(game, action.quantities) ? buyFlowers(game, action.quantities) : game;
    case 'buyDecoration':
      return canBuyDecoration(game, action.decoration)
        ? buyDecoration(game, action.decoration)
        : game;
    case 'openShop':
      return night.phase === 'preparing' ? { ...game, night: { ...night, phase: 'open' } } : game;
    case 'addStem':
      return canAddStem(game, action.flower)
        ? { ...game, bouquet: [...bouquet, action.flower] }
        : game;
    case 'removeStem':
      return bouquet.length > 0 ? { ...game, bouquet: bouquet.slice(0, -1) } : game;
    case 'sell':
      return sellBouquet(game);
    case 'skipOrder':
      return night.phase === 'open' ? advanceOrder({ ...game, streak: 0 }) : game;
    case 'startNight':
      return night.phase === 'closed' ? startNextNight(game, getRandom) : game;
  }
}

/** Returns `game` itself for an action that the rules do not allow. */
export function reduceGame(game: Game, action: GameAction, getRandom: RandomSource): Game {
  const nextGame = applyAction(game, action, getRandom);
  return nextGame === game ? game : { ...nextGame, moveCount: game.moveCount + 1 };
}
