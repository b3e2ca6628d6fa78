import type { Schemas } from '../api';

/** `state` is omitted because the app derives it for each occurrence. */
export type Reminder = Omit<Schemas['Reminder'], 'state'>;
export type Repeat = Reminder['repeat'];

/** What the editor edits. */
export type ReminderFields = Pick<
  Reminder,
  'text' | 'dueDate' | 'dueTime' | 'repeat' | 'lunarDay' | 'lunarMonth'
>;

export const REPEATS: Repeat[] = ['none', 'daily', 'weekly', 'monthly', 'yearly-lunar'];
