import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { writeAnniversaryOperation } from './anniversaries/writes';

export * from './anniversaries/queries';
export * from './components/LunarDayPicker';
export * from './lunar';

export const calendarChatExtension: ChatExtension = {};
export const calendarFeature: Feature = { outboxOperations: [writeAnniversaryOperation] };
