import fc from 'fast-check';

import { convertToLunar } from '../../src/calendar';
import { addLocalDays, parseLocalDate } from '../../src/format';
import {
  findLatestOccurrence,
  findNextOccurrence,
  findUnreportedOccurrence,
  resolveLunarDate,
} from '../../src/reminders/occurrences';
import { buildSections } from '../../src/reminders/sections';
import type { Reminder } from '../../src/reminders/types';
import { buildReminder } from './builders';

const NOW = new Date('2027-01-28T19:58');

describe('findNextOccurrence', () => {
  test('a monthly reminder from 31 January is due on 28 February, 31 March and 30 April', () => {
    const reminder = buildReminder({ dueDate: '2027-01-31', repeat: 'monthly' });

    const dates = ['2027-02-01', '2027-03-01', '2027-04-01'].map(fromDate =>
      findNextOccurrence(reminder, fromDate)
    );

    expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('a daily reminder has a next occurrence after 400 days', () => {
    expect(findNextOccurrence(buildReminder({ repeat: 'daily' }), '2028-03-03')).toBe('2028-03-03');
  });

  test('a one-time reminder has no occurrence after its date', () => {
    expect(findNextOccurrence(buildReminder(), '2027-01-29')).toBeNull();
  });

  test('a yearly-lunar reminder on Tết 2027 is next due on Tết 2028', () => {
    const reminder = buildReminder({ dueDate: '2027-02-06', repeat: 'yearly-lunar' });

    expect(findNextOccurrence(reminder, '2027-02-07')).toBe('2028-01-26');
  });

  test('lunar day 30 returns to day 30 after a first occurrence on day 29', () => {
    // The twelfth month of 2026 has 29 days, and that of 2032 has 30.
    const reminder = buildReminder({ dueDate: '2027-02-05', repeat: 'yearly-lunar', lunarDay: 30 });

    expect(convertToLunar(findNextOccurrence(reminder, '2033-01-01')!)?.lunarDay).toBe(30);
  });
});

describe('properties of repeats', () => {
  const dateArbitrary = fc.nat(7_000).map(dayCount => addLocalDays('2026-01-01', dayCount));
  const reminderArbitrary = fc
    .record({
      dueDate: dateArbitrary,
      repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly-lunar'),
    })
    .map(buildReminder);

  function assertProperty(check: (reminder: Reminder, fromDate: string, next: string) => void) {
    fc.assert(
      fc.property(reminderArbitrary, dateArbitrary, (reminder, fromDate) =>
        check(reminder, fromDate, findNextOccurrence(reminder, fromDate)!)
      ),
      { numRuns: 500, seed: 20270128 }
    );
  }

  test('the next occurrence precedes neither fromDate nor the anchor', () => {
    assertProperty((reminder, fromDate, next) => {
      expect(next >= fromDate && next >= reminder.dueDate).toBe(true);
    });
  });

  test('no occurrence lies between fromDate and the next occurrence', () => {
    assertProperty((reminder, fromDate, next) => {
      expect((findLatestOccurrence(reminder, addLocalDays(next, -1)) ?? '') < fromDate).toBe(true);
    });
  });

  test('an occurrence stays the latest one until the day before the next', () => {
    assertProperty((reminder, _, next) => {
      const following = findNextOccurrence(reminder, addLocalDays(next, 1))!;
      expect(findLatestOccurrence(reminder, addLocalDays(following, -1))).toBe(next);
    });
  });

  test("an occurrence keeps the anchor's weekday, day of the month or lunar day", () => {
    assertProperty(({ dueDate, repeat }, _, next) => {
      const [anchor, date] = [parseLocalDate(dueDate), parseLocalDate(next)];
      const dayCount = new Date(date.getFullYear(), date.getMonth() + 1, 0).getDate();
      if (repeat === 'weekly') expect(date.getDay()).toBe(anchor.getDay());
      if (repeat === 'monthly') expect(date.getDate()).toBe(Math.min(anchor.getDate(), dayCount));
      if (repeat === 'yearly-lunar') {
        const [expected, actual] = [convertToLunar(dueDate)!, convertToLunar(next)!];
        expect(actual.lunarMonth).toBe(expected.lunarMonth);
        expect(Math.min(actual.lunarDay, 29)).toBe(Math.min(expected.lunarDay, 29));
      }
    });
  });
});

test.each([
  ['is not due yet', {}, null],
  ['is due', { dueTime: '19:58' }, '2027-01-28'],
  ['is in the chat', { dueTime: '19:58', firedOn: '2027-01-28' }, null],
  ['is done', { dueTime: '19:58', completedOn: '2027-01-28' }, null],
  ['was missed for weeks', { dueDate: '2027-01-01', repeat: 'daily' as const }, '2027-01-27'],
])('findUnreportedOccurrence of a reminder that %s', (_, overrides, expected) => {
  expect(findUnreportedOccurrence(buildReminder(overrides), NOW)).toBe(expected);
});

test.each([
  [23, 12, '2027-01-30'],
  [1, null, '2027-02-06'],
])('lunar day %s of month %s resolves to %s', (lunarDay, lunarMonth, expected) => {
  expect(resolveLunarDate({ dueTime: '09:00', lunarDay, lunarMonth }, NOW)).toBe(expected);
});

describe('buildSections', () => {
  function listRows(reminder: Reminder) {
    return buildSections([reminder], '2027-01-28').map(({ key, data }) => [key, data[0]?.date]);
  }

  test('a one-time reminder of an earlier day is overdue', () => {
    expect(listRows(buildReminder({ dueDate: '2027-01-20' }))).toEqual([['overdue', '2027-01-20']]);
  });

  test("a daily reminder that is done today is also listed with tomorrow's date", () => {
    expect(listRows(buildReminder({ repeat: 'daily', completedOn: '2027-01-28' }))).toEqual([
      ['upcoming', '2027-01-29'],
      ['done', '2027-01-28'],
    ]);
  });
});
