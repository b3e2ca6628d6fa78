import type { ChatExtension } from '../records';

export const voiceChatExtension: ChatExtension = {};
