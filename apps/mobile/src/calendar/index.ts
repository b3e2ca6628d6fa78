import type { Feature } from '../session';
import { writeAnniversaryOperation } from './anniversaries/writes';

export * from './anniversaries/queries';
export * from './chat';
export * from './components/FailedWriteCard';
export * from './components/LunarCalendarView';
export * from './components/PickerButton';
export * from './lunar';
export { answerCalendarQuestion } from './questions/answerQuestion';

export const calendarFeature: Feature = { outboxOperations: [writeAnniversaryOperation] };
