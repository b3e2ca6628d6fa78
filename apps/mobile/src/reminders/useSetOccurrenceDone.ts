import { addLocalDays, getToday, type LocalDate } from '../format';
import { useSession } from '../session';
import { findLatestOccurrence } from './occurrences';
import type { Reminder } from './types';
import { completeReminderOperation } from './writes';

type SetOccurrenceDone = (reminder: Reminder, date: LocalDate, isDone: boolean) => void;

/** Reopening `date` keeps an earlier occurrence of today or later done. */
function findPreviousCompletion(reminder: Reminder, date: LocalDate): LocalDate | null {
  const previousDate = findLatestOccurrence(reminder, addLocalDays(date, -1));
  return previousDate && previousDate >= getToday() ? previousDate : null;
}

export function useSetOccurrenceDone(): SetOccurrenceDone {
  const { outbox } = useSession();
  return (reminder, date, isDone) => {
    const completedOn = isDone ? date : findPreviousCompletion(reminder, date);
    void outbox.enqueue(completeReminderOperation, { id: reminder.id, completedOn });
  };
}
