import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const calendarChatExtension: ChatExtension = {};
export const calendarFeature: Feature = {};
