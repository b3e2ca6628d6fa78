import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const leisureChatExtension: ChatExtension = {};
export const leisureFeature: Feature = {};
