import { convertToLunar, formatOutOfRangeMessage } from '../calendar';
import { i18n } from '../i18n';
import { toInstant } from './occurrences';
import type { ReminderFields } from './types';

/** The reason why the schedule cannot be saved now, or null. */
export function findScheduleError({ dueDate, dueTime, repeat }: ReminderFields): string | null {
  if (toInstant(dueDate, dueTime) <= new Date()) return i18n.t('reminders.pastTime');
  if (repeat === 'yearly-lunar' && !convertToLunar(dueDate)) return formatOutOfRangeMessage();
  return null;
}
