import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addLocalDays, parseLocalDate, type LocalDate } from '../../format';

export const WEEK_DAY_COUNT = 7;

/** The last date of the 7-day period that contains `date`. One such period ends on `today`. */
export function getWeekEndDate(date: LocalDate, today: LocalDate): LocalDate {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today));
  return addLocalDays(today, Math.ceil(dayOffset / WEEK_DAY_COUNT) * WEEK_DAY_COUNT);
}
