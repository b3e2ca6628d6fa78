import { subMinutes } from 'date-fns/subMinutes';

import type { Notifier } from '../../native';
import { MAX_PENDING_COUNT, planNotifications, type NotificationSources } from './plan';

/** Android may deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_MINUTES = 60;

let lastTask: Promise<unknown> = Promise.resolve();

/** Without the ordering, a run that is in progress could schedule again after a sign-out. */
function runSequentially(task: () => Promise<void>): Promise<void> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

function hasSource(triggerId: string, { anniversaries, reminders }: NotificationSources): boolean {
  return [...reminders, ...anniversaries].some(({ id }) => triggerId.startsWith(`${id}:`));
}

async function replaceScheduled(notifier: Notifier, sources: NotificationSources): Promise<void> {
  if ((await notifier.permissionState()) !== 'granted') return;
  const scheduled = await notifier.listScheduled();
  const now = new Date();
  const { supportsRepeatStartDate } = notifier;

  // Cancelling or replacing a trigger that is due but not yet delivered would lose it.
  const recentlyDue = planNotifications(sources, {
    now: subMinutes(now, MAX_DELIVERY_DELAY_MINUTES),
    supportsRepeatStartDate,
  }).filter(({ dueAt }) => dueAt <= now);
  const retainedIds = scheduled
    .filter(
      ({ id, text }) =>
        (sources.isIncomplete && !hasSource(id, sources)) ||
        recentlyDue.some(due => due.id === id && due.text === text)
    )
    .map(({ id }) => id);
  const planned = planNotifications(sources, { now, supportsRepeatStartDate })
    .filter(({ id }) => !retainedIds.includes(id))
    .slice(0, Math.max(0, MAX_PENDING_COUNT - retainedIds.length));

  const keptIds = new Set([...retainedIds, ...planned.map(({ id }) => id)]);
  for (const { id } of scheduled) if (!keptIds.has(id)) await notifier.cancel(id);
  // A listed trigger is scheduled again: after a restart or a force-stop, its alarm can be gone.
  const results = await Promise.allSettled(
    planned.map(({ id, text, dueAt, ...options }) =>
      notifier.scheduleLocal(id, text, dueAt, options)
    )
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw new Error('notifier.scheduleLocal failed', { cause: failure.reason });
}

/** Makes the scheduled notifications match `sources`. It does nothing without permission. */
export function reconcileNotifications(
  notifier: Notifier,
  sources: NotificationSources
): Promise<void> {
  return runSequentially(() => replaceScheduled(notifier, sources));
}

export function cancelAllNotifications(notifier: Notifier): Promise<void> {
  return runSequentially(() => notifier.cancelAll());
}
