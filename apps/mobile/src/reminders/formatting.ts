import { convertToLunar, formatLunarDay } from '../calendar';
import { formatDate, getRelativeDayName, type LocalDate } from '../format';
import type { ReminderFields } from './types';

/** "Hôm nay" or "01/02". */
export function formatDay(date: LocalDate): string {
  return getRelativeDayName(date) ?? formatDate(date);
}

/** "23 tháng Chạp" for a reminder that follows the lunar calendar; otherwise null. */
export function formatLunarNote(
  { lunarDay, repeat }: Pick<ReminderFields, 'lunarDay' | 'repeat'>,
  date: LocalDate
): string | null {
  const isLunar = repeat === 'yearly-lunar' || (repeat === 'none' && lunarDay);
  const lunarDate = isLunar ? convertToLunar(date) : null;
  return lunarDate && formatLunarDay(lunarDate);
}
