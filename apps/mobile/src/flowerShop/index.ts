import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { OpenGameButton } from './components/OpenGameButton';
import { GameUploadEffects } from './GameUploadEffects';
import { uploadOperation } from './saves';

export { FlowerShopGame } from './components/FlowerShopGame';
export { FlowerShopTile } from './components/FlowerShopTile';
export { useFlowerShopSummary } from './useGame';

export const flowerShopChatExtension: ChatExtension = {
  attachments: { gameLink: { Component: OpenGameButton } },
  suggestions: [{ assistantKey: 'leisure', getText: t => t('flowerShop.suggestedSentence') }],
};

export const flowerShopFeature: Feature = {
  outboxOperations: [uploadOperation],
  SessionEffects: GameUploadEffects,
};
