import {
  countFlower,
  DECORATIONS,
  FLOWERS,
  getLevel,
  listUnlockedFlowers,
  mapFlowers,
  type Flower,
} from '../../src/flowerShop/rules/catalog';
import { listPreferredStems } from '../../src/flowerShop/rules/nights';
import { getAvailableCount, reduceGame, type GameAction } from '../../src/flowerShop/rules/reducer';
import { getCurrentOrder, NEW_GAME, type Game } from '../../src/flowerShop/rules/state';

const SEEDS = Array.from({ length: 1_000 }, (_, index) => index + 1);

/** One seeded game, which throws as soon as a move makes coins or stock negative. */
class Simulation {
  game: Game = NEW_GAME;

  constructor(private seed: number) {}

  // The Park-Miller generator.
  readonly getRandom = () => {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return this.seed / 2_147_483_647;
  };

  applyAction(action: GameAction) {
    const game = reduceGame(this.game, action, this.getRandom);
    if (game.coins < 0 || FLOWERS.some(flower => getAvailableCount(game, flower) < 0)) {
      throw new Error(`${action.type} made coins or stock negative: ${JSON.stringify(game)}`);
    }
    this.game = game;
  }

  buyUpTo(getTargetCount: (flower: Flower) => number) {
    const { inventory } = this.game;
    const quantities = mapFlowers(flower =>
      Math.max(0, getTargetCount(flower) - inventory[flower])
    );
    if (FLOWERS.some(flower => quantities[flower] > 0)) {
      this.applyAction({ type: 'buyFlowers', quantities });
    }
  }

  /** Uses only what the screen shows: the forecast, and then one order at a time. */
  playGreedyNight() {
    this.applyAction({ type: 'startNight' });
    const { night, starCount } = this.game;
    const flowers = listUnlockedFlowers(starCount);
    this.buyUpTo(flower => (flowers.includes(flower) ? 3 : 0));
    this.buyUpTo(flower => (flower === night.popularFlower ? night.orders.length : 0));
    this.applyAction({ type: 'openShop' });
    for (let order = getCurrentOrder(this.game); order; order = getCurrentOrder(this.game)) {
      const stems = [...order.stems, ...listPreferredStems(order.stems, order.preference)];
      this.buyUpTo(flower => countFlower(stems, flower));
      for (const flower of stems) this.applyAction({ type: 'addStem', flower });
      if (this.game.bouquet.length === 0) this.sellAnyStem();
      else this.applyAction({ type: 'sell' });
    }
    const decoration = DECORATIONS.find(name => !this.game.decorations.includes(name));
    if (decoration) this.applyAction({ type: 'buyDecoration', decoration });
  }

  sellAnyStem() {
    this.buyUpTo(flower => (flower === 'daisy' ? 1 : 0));
    for (const flower of FLOWERS) this.applyAction({ type: 'addStem', flower });
    this.applyAction({ type: this.game.bouquet.length > 0 ? 'sell' : 'skipOrder' });
  }

  playRandomMove() {
    const flower = FLOWERS[Math.floor(this.getRandom() * FLOWERS.length)] ?? 'daisy';
    const types = ['openShop', 'removeStem', 'sell', 'skipOrder', 'startNight'] as const;
    const type = types[Math.floor(this.getRandom() * 9)];
    if (type) this.applyAction({ type });
    else if (this.getRandom() < 0.7) this.applyAction({ type: 'addStem', flower });
    else this.buyUpTo(name => (name === flower ? Math.floor(this.getRandom() * 20) : 0));
  }
}

test('a greedy strategy reaches level 8 within 25 nights in each of 1,000 games', () => {
  const failedSeeds = SEEDS.filter(seed => {
    const simulation = new Simulation(seed);
    while (getLevel(simulation.game.starCount) < 8 && simulation.game.night.number < 25) {
      simulation.playGreedyNight();
    }
    return getLevel(simulation.game.starCount) < 8;
  });

  expect(failedSeeds).toEqual([]);
});

test('a sale is still possible after 150 random moves in each of 1,000 games', () => {
  const failedSeeds = SEEDS.filter(seed => {
    const simulation = new Simulation(seed);
    for (let moveIndex = 0; moveIndex < 150; moveIndex += 1) simulation.playRandomMove();
    simulation.applyAction({ type: 'openShop' });
    while (getCurrentOrder(simulation.game)) simulation.applyAction({ type: 'skipOrder' });
    simulation.playGreedyNight();
    return simulation.game.night.revenue === 0;
  });

  expect(failedSeeds).toEqual([]);
});
