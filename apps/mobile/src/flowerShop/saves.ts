import { readResponse, type Schemas } from '../api';
import type { OutboxContext, OutboxOperation, ValueDefinition } from '../storage';
import { getLevel } from './rules/catalog';
import { NEW_GAME, type Game } from './rules/state';

export const gameValue: ValueDefinition<Game> = { key: 'flowerShop.game', defaultValue: NEW_GAME };

export const serverMoveCountValue: ValueDefinition<number> = {
  key: 'flowerShop.serverMoveCount',
  defaultValue: 0,
};

/** Replaces the device's game only if the server's save has a higher moveCount. */
export async function mergeServerSave(
  values: OutboxContext['values'],
  { coins, inventory, moveCount, progress }: Schemas['GameSave']
): Promise<void> {
  if (moveCount > values.get(gameValue).moveCount) {
    const otherFields = JSON.parse(progress) as Partial<Game>;
    await values.set(gameValue, { ...NEW_GAME, ...otherFields, coins, inventory, moveCount });
  }
  await values.set(serverMoveCountValue, moveCount);
}

/** Reads the game when it is sent, so that one item covers any number of moves. */
export const uploadOperation: OutboxOperation<null> = {
  type: 'flowerShop.upload',
  async send(_payload, { api, values }) {
    const { coins, inventory, moveCount, ...otherFields } = values.get(gameValue);
    const level = getLevel(otherFields.starCount);
    const body = { coins, inventory, level, moveCount, progress: JSON.stringify(otherFields) };
    await mergeServerSave(values, await readResponse(api.PUT('/game-save', { body })));
  },
};
