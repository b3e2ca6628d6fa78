import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import { convertToLunar, findNextLunarOccurrence } from '../calendar';
import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '../format';
import type { Reminder, ReminderFields } from './types';

type Schedule = Omit<ReminderFields, 'text'>;

const MAX_INTERVAL_DAYS = { daily: 1, weekly: 7, monthly: 31, 'yearly-lunar': 415 };
const LUNAR_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** `time` is "HH:mm" on the device's clock. */
export function toInstant(date: LocalDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

function findNextMonthlyOccurrence(anchor: Date, fromDate: LocalDate): LocalDate {
  // Counting from the anchor returns to the 31st after a short month.
  const monthCount = differenceInCalendarMonths(parseLocalDate(fromDate), anchor);
  const date = toLocalDate(addMonths(anchor, monthCount));
  return date >= fromDate ? date : toLocalDate(addMonths(anchor, monthCount + 1));
}

/** The first occurrence on or after `fromDate`. */
export function findNextOccurrence(schedule: Schedule, fromDate: LocalDate): LocalDate | null {
  const { dueDate, repeat } = schedule;
  if (fromDate <= dueDate) return dueDate;
  switch (repeat) {
    case 'none':
      return null;
    case 'daily':
      return fromDate;
    case 'weekly': {
      const dayCount = differenceInCalendarDays(parseLocalDate(fromDate), parseLocalDate(dueDate));
      return addLocalDays(dueDate, Math.ceil(dayCount / 7) * 7);
    }
    case 'monthly':
      return findNextMonthlyOccurrence(parseLocalDate(dueDate), fromDate);
    case 'yearly-lunar': {
      const anchor = convertToLunar(dueDate);
      if (!anchor) return null;
      const lunarDay = schedule.lunarDay ?? anchor.lunarDay;
      return findNextLunarOccurrence({ ...anchor, lunarDay }, fromDate);
    }
  }
}

/** The last occurrence on or before `untilDate`. */
export function findLatestOccurrence(schedule: Schedule, untilDate: LocalDate): LocalDate | null {
  if (schedule.repeat === 'none') return schedule.dueDate <= untilDate ? schedule.dueDate : null;
  let latest: LocalDate | null = null;
  let date = findNextOccurrence(
    schedule,
    addLocalDays(untilDate, -MAX_INTERVAL_DAYS[schedule.repeat])
  );
  while (date && date <= untilDate) {
    latest = date;
    date = findNextOccurrence(schedule, addLocalDays(date, 1));
  }
  return latest;
}

/** The first date whose `time` is after `now`. */
export function getFirstFutureDate(time: string, now: Date): LocalDate {
  const today = toLocalDate(now);
  return toInstant(today, time) > now ? today : addLocalDays(today, 1);
}

export function isOccurrenceDone({ completedOn }: Reminder, date: LocalDate): boolean {
  return Boolean(completedOn && date <= completedOn);
}

/** The first occurrence on or after `fromDate` that is not done. */
export function findOpenOccurrence(reminder: Reminder, fromDate: LocalDate): LocalDate | null {
  const { completedOn } = reminder;
  const isDone = completedOn && completedOn >= fromDate;
  return findNextOccurrence(reminder, isDone ? addLocalDays(completedOn, 1) : fromDate);
}

/** The latest occurrence that is due at `now`, unless it is done or already in the chat. */
export function findUnreportedOccurrence(reminder: Reminder, now: Date): LocalDate | null {
  const lastDueDate = addLocalDays(getFirstFutureDate(reminder.dueTime, now), -1);
  const date = findLatestOccurrence(reminder, lastDueDate);
  return date && date > (reminder.firedOn ?? '') && !isOccurrenceDone(reminder, date) ? date : null;
}

/** The next solar date of a lunar day; without `lunarMonth`, in whichever month comes first. */
export function resolveLunarDate(
  { dueTime, lunarDay, lunarMonth }: Pick<Schedule, 'dueTime' | 'lunarDay' | 'lunarMonth'>,
  now: Date
): LocalDate | null {
  if (!lunarDay) return null;
  const fromDate = getFirstFutureDate(dueTime, now);
  const days = lunarMonth
    ? [{ lunarDay, lunarMonth, leapMonth: false }]
    : LUNAR_MONTHS.flatMap(month =>
        [false, true].map(leapMonth => ({ lunarDay, lunarMonth: month, leapMonth }))
      );
  return days.flatMap(day => findNextLunarOccurrence(day, fromDate) ?? []).sort()[0] ?? null;
}
