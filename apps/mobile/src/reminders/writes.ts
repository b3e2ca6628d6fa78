import type { QueryClient } from '@tanstack/react-query';

import { ignoreNotFound, isRetryableError, readResponse, type Schemas } from '../api';
import type { LocalDate } from '../format';
import {
  decideRecordsOperation,
  MESSAGES_QUERY_KEY,
  type Decision,
  type RecordPayload,
} from '../records';
import type { Session } from '../session';
import type { OutboxItem, OutboxOperation } from '../storage';
import type { Reminder, ReminderFields } from './types';

export const REMINDERS_QUERY_KEY = ['reminders'];

export type NewReminder = ReminderFields & { id: string; savedAt: string };

interface Completion {
  id: string;
  completedOn: LocalDate | null;
}

type DueOccurrence = Pick<Reminder, 'id' | 'dueDate' | 'dueTime'>;

function omitReminder(reminders: Reminder[], id: string): Reminder[] {
  return reminders.filter(reminder => reminder.id !== id);
}

/** Writes to the cache first, so that a failed refetch cannot lose a notification. */
export function updateCachedReminders(
  queryClient: QueryClient,
  update: (reminders: Reminder[]) => Reminder[]
): void {
  queryClient.setQueryData<Reminder[]>(REMINDERS_QUERY_KEY, (reminders = []) => update(reminders));
  void queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY });
}

function cacheReminder(queryClient: QueryClient, reminder: Reminder): void {
  updateCachedReminders(queryClient, reminders => [
    ...omitReminder(reminders, reminder.id),
    reminder,
  ]);
}

export async function updateReminder(
  { api, queryClient }: Pick<Session, 'api' | 'queryClient'>,
  id: string,
  body: Schemas['PatchedReminderRequest']
): Promise<void> {
  const request = api.PATCH('/reminders/{id}', { params: { path: { id } }, body });
  cacheReminder(queryClient, await readResponse(request));
}

export async function deleteReminder({ api, queryClient }: Session, id: string): Promise<void> {
  await ignoreNotFound(readResponse(api.DELETE('/reminders/{id}', { params: { path: { id } } })));
  updateCachedReminders(queryClient, reminders => omitReminder(reminders, id));
}

export const createReminderOperation: OutboxOperation<NewReminder> = {
  type: 'reminder.create',
  async send(body, { api, queryClient }) {
    cacheReminder(queryClient, await readResponse(api.POST('/reminders', { body })));
  },
};

export const completeReminderOperation: OutboxOperation<Completion> = {
  type: 'reminder.complete',
  async send({ id, completedOn }, context) {
    // 404 follows a delete on another device.
    await ignoreNotFound(updateReminder(context, id, { completedOn }));
  },
};

export const fireReminderOperation: OutboxOperation<DueOccurrence> = {
  type: 'reminder.fire',
  async send({ id, ...body }, { api, queryClient }) {
    try {
      const request = api.POST('/reminders/{id}/fire', { params: { path: { id } }, body });
      cacheReminder(queryClient, await readResponse(request));
      void queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY });
    } catch (error) {
      // A refused report holds no input of the user, so it is not kept as a failed item.
      if (isRetryableError(error)) throw error;
    }
  },
};

function isItemOf<Payload>(
  item: OutboxItem,
  operation: OutboxOperation<Payload>
): item is OutboxItem<Payload> {
  return item.type === operation.type;
}

function addReminder(reminders: Reminder[], fields: ReminderFields & { id: string }): Reminder[] {
  // After a lost response, a reminder is both on the server and in the outbox.
  if (reminders.some(({ id }) => id === fields.id)) return reminders;
  return [...reminders, { ...fields, firedOn: null, completedOn: null }];
}

function isReminderPayload(payload: RecordPayload): payload is RecordPayload<'reminder'> {
  return 'dueTime' in payload;
}

function applyDecision(reminders: Reminder[], { action, records }: Decision): Reminder[] {
  return records.reduce((result, { id, payload }) => {
    if (!isReminderPayload(payload)) return result;
    if (action === 'undo') return omitReminder(result, id);
    const { dueDate } = payload;
    return action === 'save' && dueDate ? addReminder(result, { ...payload, id, dueDate }) : result;
  }, reminders);
}

export function isReminderDecision(item: OutboxItem): boolean {
  return (
    isItemOf(item, decideRecordsOperation) &&
    item.payload.records.some(({ payload }) => isReminderPayload(payload))
  );
}

/** The reminders as they will be once the server has `item`. */
export function applyQueuedWrite(reminders: Reminder[], item: OutboxItem): Reminder[] {
  if (item.status !== 'queued') return reminders;
  if (isItemOf(item, createReminderOperation)) return addReminder(reminders, item.payload);
  if (isItemOf(item, decideRecordsOperation)) return applyDecision(reminders, item.payload);
  if (!isItemOf(item, completeReminderOperation)) return reminders;
  const { id, completedOn } = item.payload;
  return reminders.map(reminder => (reminder.id === id ? { ...reminder, completedOn } : reminder));
}
