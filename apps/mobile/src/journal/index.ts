import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const journalChatExtension: ChatExtension = {};
export const journalFeature: Feature = {};
