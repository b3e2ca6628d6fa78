import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { i18n } from '../i18n';
import { parseLocalDate, type LocalDate, type LocalMonth } from './localDate';

/** "28/01/2027" */
export function formatFullDate(date: LocalDate): string {
  return format(parseLocalDate(date), i18n.t('date.pattern.fullDate'));
}

/** "28/01", or "28/01/2026" outside the current year. */
export function formatDate(date: LocalDate): string {
  const value = parseLocalDate(date);
  if (value.getFullYear() !== new Date().getFullYear()) return formatFullDate(date);
  return format(value, i18n.t('date.pattern.dayMonth'));
}

/** "Thứ Năm", or "T5". */
export function formatWeekday(date: LocalDate, width: 'long' | 'short' = 'long'): string {
  const key = width === 'long' ? 'date.weekdays' : 'date.shortWeekdays';
  return i18n.t(key, { returnObjects: true })[parseLocalDate(date).getDay()] ?? '';
}

/** "Hôm qua", "Hôm nay" or "Ngày mai"; null for any other day. */
export function getRelativeDayName(date: LocalDate): string | null {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), new Date());
  const key = (['date.yesterday', 'date.today', 'date.tomorrow'] as const)[dayOffset + 1];
  return key ? i18n.t(key) : null;
}

/** "Hôm qua, 27/01" or "Thứ Ba, 26/01". */
export function formatDayWithName(date: LocalDate): string {
  return `${getRelativeDayName(date) ?? formatWeekday(date)}, ${formatDate(date)}`;
}

/** "Tháng 1, 2027", or "Thg 1, 2027". */
export function formatMonth(month: LocalMonth, width: 'long' | 'short' = 'long'): string {
  const key = width === 'long' ? 'date.pattern.month' : 'date.pattern.shortMonth';
  return format(parseLocalDate(month), i18n.t(key));
}

/** "09:41" on the device's clock. */
export function formatTime(instant: Date | string): string {
  return format(instant, 'HH:mm');
}
