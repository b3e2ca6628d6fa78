import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readResponse } from '../api';
import { formatNumber } from '../format';
import { useSession, useUserValue } from '../session';
import { getLevel } from './rules/catalog';
import { reduceGame, type GameAction } from './rules/reducer';
import type { Game } from './rules/state';
import { gameValue, mergeServerSave } from './saves';

export interface GameProps {
  game: Game;
  dispatch: (action: GameAction) => void;
}

export interface GameSheetProps extends GameProps {
  visible: boolean;
  onClose: () => void;
}

export function useGame(): GameProps & { isRestoring: boolean } {
  const { api, values } = useSession();
  const [game] = useUserValue(gameValue);
  const query = useQuery({
    queryKey: ['gameSave'],
    meta: { persist: false },
    queryFn: async () => {
      const { gameSave } = await readResponse(api.GET('/game-save'));
      if (gameSave) await mergeServerSave(values, gameSave);
      return gameSave;
    },
  });
  return {
    game,
    isRestoring: game.moveCount === 0 && query.isLoading && query.failureCount === 0,
    dispatch: action =>
      void values.set(gameValue, reduceGame(values.get(gameValue), action, Math.random)),
  };
}

/** The level and the coins, for the game's tile and the leisure assistant's tile. */
export function useFlowerShopSummary(): string | undefined {
  const { t } = useTranslation();
  const { game, isRestoring } = useGame();
  if (isRestoring) return undefined;
  const level = getLevel(game.starCount);
  return t('flowerShop.summary', { coins: formatNumber(game.coins), level });
}
