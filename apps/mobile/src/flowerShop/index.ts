import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const flowerShopChatExtension: ChatExtension = {};
export const flowerShopFeature: Feature = {};
