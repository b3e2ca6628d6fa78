import { findNextLunarOccurrence, formatLunarDay, type Anniversary } from '../../calendar';
import { addLocalDays, formatDate, type LocalDate } from '../../format';
import { i18n } from '../../i18n';
import type { NotificationOptions } from '../../native';
import {
  findNextOccurrence,
  findOpenOccurrence,
  getFirstFutureDate,
  toInstant,
} from '../occurrences';
import type { Reminder } from '../types';

/** Android's limit. iOS allows 64, and drops the excess without an error. */
export const MAX_PENDING_COUNT = 50;

const ANNIVERSARY_TIME = '09:00';
/** Covers two lunar years. A first occurrence is planned however distant it is. */
const MAX_LOOKAHEAD_DAYS = 800;

export interface PlannedNotification extends NotificationOptions {
  id: string;
  text: string;
  dueAt: Date;
}

export interface NotificationSources {
  reminders: Reminder[];
  anniversaries: Anniversary[];
  /** True when a list failed to load, so that a trigger without a source may still be valid. */
  isIncomplete?: boolean;
}

function listDates(
  findNextDate: (fromDate: LocalDate) => LocalDate | null,
  fromDate: LocalDate,
  maxCount: number
): LocalDate[] {
  const lastDate = addLocalDays(fromDate, MAX_LOOKAHEAD_DAYS);
  const dates: LocalDate[] = [];
  let date = findNextDate(fromDate);
  while (date && dates.length < maxCount && (dates.length === 0 || date <= lastDate)) {
    dates.push(date);
    date = findNextDate(addLocalDays(date, 1));
  }
  return dates;
}

interface PlanOptions {
  now: Date;
  supportsRepeatStartDate: boolean;
}

function planReminder(
  reminder: Reminder,
  { now, supportsRepeatStartDate }: PlanOptions,
  maxCount: number
): PlannedNotification[] {
  const { id, dueTime, repeat, text } = reminder;
  const fromDate = getFirstFutureDate(dueTime, now);
  const firstDate = findOpenOccurrence(reminder, fromDate);
  if (!firstDate) return [];
  const content = {
    text,
    title: i18n.t('reminders.notificationTitle'),
    target: { reminderId: id },
  };

  if (repeat === 'daily' || repeat === 'weekly') {
    const startsInFirstPeriod = firstDate < addLocalDays(fromDate, repeat === 'daily' ? 1 : 7);
    if (supportsRepeatStartDate || startsInFirstPeriod) {
      const dueAt = toInstant(firstDate, dueTime);
      return [{ ...content, id: `${id}:${repeat}:${dueTime}`, dueAt, repeat }];
    }
  }
  return listDates(date => findNextOccurrence(reminder, date), firstDate, maxCount).map(date => ({
    ...content,
    id: `${id}:${date}:${dueTime}`,
    dueAt: toInstant(date, dueTime),
  }));
}

function planAnniversary(
  anniversary: Anniversary,
  now: Date,
  maxCount: number
): PlannedNotification[] {
  const { id, leadDays, name } = anniversary;
  const fromDate = addLocalDays(getFirstFutureDate(ANNIVERSARY_TIME, now), leadDays);
  const dates = listDates(date => findNextLunarOccurrence(anniversary, date), fromDate, maxCount);
  return dates.map(date => ({
    id: `${id}:${date}`,
    title: name,
    text: i18n.t(leadDays === 0 ? 'reminders.anniversaryToday' : 'reminders.anniversaryAhead', {
      count: leadDays,
      date: formatDate(date),
      lunarDay: formatLunarDay(anniversary),
    }),
    dueAt: toInstant(addLocalDays(date, -leadDays), ANNIVERSARY_TIME),
    target: { date },
  }));
}

/**
 * The notifications after `options.now`, by priority: every source's first occurrence, earliest
 * first, then every second occurrence, and so on.
 */
export function planNotifications(
  { reminders, anniversaries }: NotificationSources,
  options: PlanOptions
): PlannedNotification[] {
  const planSeries = (maxCount: number) => [
    ...reminders.map(reminder => planReminder(reminder, options, maxCount)),
    ...anniversaries.map(anniversary => planAnniversary(anniversary, options.now, maxCount)),
  ];
  const firstOccurrenceCount = planSeries(1).flat().length;
  return planSeries(Math.max(1, MAX_PENDING_COUNT - firstOccurrenceCount + 1))
    .flatMap(series => series.map((notification, index) => ({ notification, index })))
    .sort(
      (first, second) =>
        first.index - second.index ||
        first.notification.dueAt.getTime() - second.notification.dueAt.getTime()
    )
    .map(({ notification }) => notification);
}
