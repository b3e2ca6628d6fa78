import { format } from 'date-fns/format';

import type { Anniversary } from '../../src/calendar';
import { addLocalDays } from '../../src/format';
import {
  cancelAllNotifications,
  reconcileNotifications,
} from '../../src/reminders/notifications/reconcile';
import type { Reminder } from '../../src/reminders/types';
import { FakeNotifier } from '../support/FakeNotifier';
import { buildReminder } from './builders';

let notifier: FakeNotifier;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-28T19:58') });
  notifier = new FakeNotifier();
  notifier.permission = 'granted';
});
afterEach(() => jest.useRealTimers());

function runReconciliation(reminders: Reminder[], anniversaries: Anniversary[] = []) {
  return reconcileNotifications(notifier, { reminders, anniversaries });
}

function listDeliveryTimes(until: string) {
  return notifier.fireUntil(new Date(until)).map(({ dueAt }) => format(dueAt, 'yyyy-MM-dd HH:mm'));
}

test('a monthly reminder from 31 January fires on the last day of short months', async () => {
  await runReconciliation([buildReminder({ dueDate: '2027-01-31', repeat: 'monthly' })]);

  expect(listDeliveryTimes('2027-05-01T00:00')).toEqual([
    '2027-01-31 20:00',
    '2027-02-28 20:00',
    '2027-03-31 20:00',
    '2027-04-30 20:00',
  ]);
});

test.each([true, false])(
  'a daily reminder fires for 400 days without a launch (supportsRepeatStartDate: %s)',
  async supportsRepeatStartDate => {
    notifier.supportsRepeatStartDate = supportsRepeatStartDate;

    await runReconciliation([buildReminder({ repeat: 'daily' })]);

    expect(listDeliveryTimes('2028-03-03T00:00')).toHaveLength(400);
  }
);

test('a list that failed to load cancels no trigger, and a queued reminder is added', async () => {
  await runReconciliation([buildReminder({ id: 'stored' })]);
  const reminders = [buildReminder({ id: 'queued', dueTime: '21:00' })];

  await reconcileNotifications(notifier, { reminders, anniversaries: [], isIncomplete: true });

  expect(listDeliveryTimes('2027-01-29T00:00')).toEqual(['2027-01-28 20:00', '2027-01-28 21:00']);
});

test('a repeat that starts later uses single triggers where the start date is ignored', async () => {
  notifier.supportsRepeatStartDate = false;

  await runReconciliation([buildReminder({ dueDate: '2027-02-10', repeat: 'daily' })]);

  expect([...notifier.scheduled.values()].filter(({ repeat }) => repeat)).toEqual([]);
  expect(listDeliveryTimes('2027-02-12T00:00')).toEqual(['2027-02-10 20:00', '2027-02-11 20:00']);
});

test('an occurrence that is done early does not fire, and the next one does', async () => {
  await runReconciliation([buildReminder({ repeat: 'weekly' })]);

  await runReconciliation([buildReminder({ repeat: 'weekly', completedOn: '2027-01-28' })]);

  expect(listDeliveryTimes('2027-02-05T00:00')).toEqual(['2027-02-04 20:00']);
});

test('a second run schedules no duplicate', async () => {
  await runReconciliation([buildReminder()]);
  await runReconciliation([buildReminder()]);

  expect(listDeliveryTimes('2027-02-01T00:00')).toEqual(['2027-01-28 20:00']);
});

test('a new time replaces the old one', async () => {
  await runReconciliation([buildReminder()]);
  await runReconciliation([buildReminder({ dueTime: '21:00' })]);

  expect(listDeliveryTimes('2027-02-01T00:00')).toEqual(['2027-01-28 21:00']);
});

test('a deleted reminder is cancelled', async () => {
  await runReconciliation([buildReminder()]);
  await runReconciliation([]);

  expect(notifier.scheduled.size).toBe(0);
});

test.each(['none', 'daily'] as const)(
  'a due trigger that the system has not delivered yet is kept (repeat: %s)',
  async repeat => {
    await runReconciliation([buildReminder({ repeat })]);
    jest.setSystemTime(new Date('2027-01-28T20:05'));

    await runReconciliation([buildReminder({ repeat, firedOn: '2027-01-28' })]);

    expect(listDeliveryTimes('2027-01-28T20:10')).toEqual(['2027-01-28 20:00']);
  }
);

test('of 80 reminders, the earliest 50 are scheduled', async () => {
  const reminders = Array.from({ length: 80 }, (_, index) =>
    buildReminder({ id: `reminder-${index}`, dueDate: addLocalDays('2027-04-21', -index) })
  );

  await runReconciliation(reminders);

  const times = listDeliveryTimes('2028-01-01T00:00');
  expect([times.length, times[0], times.at(-1)]).toEqual([
    50,
    '2027-02-01 20:00',
    '2027-03-22 20:00',
  ]);
});

test("a distant reminder takes priority over another's later occurrences", async () => {
  notifier.supportsRepeatStartDate = false;

  await runReconciliation([
    buildReminder({ dueDate: '2027-02-10', repeat: 'daily' }),
    buildReminder({ id: 'reminder-2', dueDate: '2030-01-01' }),
  ]);

  expect(listDeliveryTimes('2031-01-01T00:00')).toContain('2030-01-01 20:00');
});

test('an anniversary fires leadDays ahead and targets its date', async () => {
  const anniversary = { id: 'a', name: 'Giỗ ông', lunarDay: 15, lunarMonth: 7, leapMonth: false };

  await runReconciliation([], [{ ...anniversary, leadDays: 3 }]);

  expect(notifier.fireUntil(new Date('2028-01-01T00:00'))).toMatchObject([
    {
      title: 'Giỗ ông',
      text: 'Còn 3 ngày nữa: 16/08, tức 15 tháng Bảy.',
      dueAt: new Date('2027-08-13T09:00'),
      target: { date: '2027-08-16' },
    },
  ]);
});

test('a cancellation during a run leaves nothing scheduled', async () => {
  await Promise.all([runReconciliation([buildReminder()]), cancelAllNotifications(notifier)]);

  expect(notifier.scheduled.size).toBe(0);
});
