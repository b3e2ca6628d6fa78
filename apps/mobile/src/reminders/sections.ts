import type { LocalDate } from '../format';
import { findOpenOccurrence } from './occurrences';
import type { Reminder } from './types';

const SECTION_KEYS = ['overdue', 'today', 'upcoming', 'done'] as const;

export type SectionKey = (typeof SECTION_KEYS)[number];

export interface ListedOccurrence {
  key: string;
  reminder: Reminder;
  date: LocalDate;
  sectionKey: SectionKey;
}

export interface ReminderSection {
  key: SectionKey;
  data: ListedOccurrence[];
}

/** A one-time reminder stays open until it is done; a repeat moves on at midnight. */
export function findCurrentOccurrence(reminder: Reminder, today: LocalDate): LocalDate | null {
  return findOpenOccurrence(reminder, reminder.repeat === 'none' ? reminder.dueDate : today);
}

function listOccurrences(reminder: Reminder, today: LocalDate): ListedOccurrence[] {
  const occurrences: ListedOccurrence[] = [];
  const addOccurrence = (date: LocalDate, sectionKey: SectionKey) =>
    occurrences.push({ key: `${reminder.id}:${date}`, reminder, date, sectionKey });

  const date = findCurrentOccurrence(reminder, today);
  if (date === today) addOccurrence(date, 'today');
  else if (date) addOccurrence(date, date < today ? 'overdue' : 'upcoming');
  if (reminder.completedOn) addOccurrence(reminder.completedOn, 'done');
  return occurrences;
}

function getSortKey({ date, reminder }: ListedOccurrence): string {
  return `${date}T${reminder.dueTime}:${reminder.id}`;
}

/** Open occurrences are earliest first, and done ones latest first. Empty sections are omitted. */
export function buildSections(reminders: Reminder[], today: LocalDate): ReminderSection[] {
  const occurrences = reminders
    .flatMap(reminder => listOccurrences(reminder, today))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  return SECTION_KEYS.map(key => {
    const data = occurrences.filter(({ sectionKey }) => sectionKey === key);
    return { key, data: key === 'done' ? data.reverse() : data };
  }).filter(({ data }) => data.length > 0);
}
