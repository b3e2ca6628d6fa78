import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const remindersChatExtension: ChatExtension = {};
export const remindersFeature: Feature = {};
