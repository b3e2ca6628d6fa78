import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getLocalMonth, parseLocalDate, type LocalDate, type LocalMonth } from '../../format';

export interface MonthPace {
  /** The part of the month that has passed by the end of today. */
  elapsedFraction: number;
  /** Excludes today. */
  remainingDayCount: number;
}

/** Null unless `month` contains `today`. */
export function getMonthPace(month: LocalMonth, today: LocalDate): MonthPace | null {
  if (getLocalMonth(today) !== month) return null;
  const date = parseLocalDate(today);
  const dayCount = getDaysInMonth(date);
  return {
    elapsedFraction: date.getDate() / dayCount,
    remainingDayCount: dayCount - date.getDate(),
  };
}
