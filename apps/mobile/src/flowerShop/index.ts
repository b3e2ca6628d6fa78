import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const flowerShopChatExtension: ChatExtension = {};
export const flowerShopFeature: Feature = {};

/** The line under the leisure assistant's tile on the Assistants tab. */
export function useFlowerShopSummary(): string | undefined {
  return undefined;
}
