import { addLocalDays, formatDate, formatMonth, getLocalMonth, type LocalDate } from '../../format';

/** "Thg 1, 2027" for a whole month, "2027" for a whole year, and otherwise the dates. */
export function formatPeriodLabel(firstDay: LocalDate, lastDay: LocalDate): string {
  if (firstDay === lastDay) return formatDate(firstDay);
  const year = firstDay.slice(0, 4);
  if (firstDay === `${year}-01-01` && lastDay === `${year}-12-31`) return year;
  const month = getLocalMonth(firstDay);
  const isWholeMonth =
    firstDay === `${month}-01` &&
    getLocalMonth(lastDay) === month &&
    getLocalMonth(addLocalDays(lastDay, 1)) !== month;
  return isWholeMonth
    ? formatMonth(month, 'short')
    : `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
