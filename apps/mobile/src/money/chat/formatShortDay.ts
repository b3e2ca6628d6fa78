import { formatDate, getRelativeDayName, type LocalDate } from '../../format';

/** "Hôm qua", or "27/01" for a day that has no relative name. */
export function formatShortDay(date: LocalDate): string {
  return getRelativeDayName(date) ?? formatDate(date);
}
