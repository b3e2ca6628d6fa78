import fc from 'fast-check';

import {
  convertToLunar,
  convertToSolar,
  findLunarOccurrence,
  findNextLunarOccurrence,
  fromDayNumber,
  getDayCanChi,
  getMonthCanChi,
  getYearCanChi,
  toDayNumber,
} from '../../src/calendar/lunar';
import referenceMonths from './lunar_months.json';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 2000 };

function buildDay(lunarDay: number, lunarMonth: number, leapMonth = false) {
  return { lunarDay, lunarMonth, leapMonth };
}

function generateDates(first: string, last: string) {
  return fc.integer({ min: toDayNumber(first), max: toDayNumber(last) }).map(fromDayNumber);
}

describe('conversion', () => {
  it('agrees with the reference table on every day through lunar year 2053', () => {
    const expectedDays = referenceMonths
      .filter(month => month.lunarYear <= 2053)
      .flatMap(({ firstDay, dayCount, lunarYear, lunarMonth, isLeapMonth }) =>
        Array.from({ length: dayCount }, (_, index) => ({
          date: fromDayNumber(toDayNumber(firstDay) + index),
          lunarDate: { lunarYear, lunarMonth, leapMonth: isLeapMonth, lunarDay: index + 1 },
        }))
      );

    const mismatches = expectedDays.filter(
      ({ date, lunarDate }) => JSON.stringify(convertToLunar(date)) !== JSON.stringify(lunarDate)
    );

    expect(expectedDays.length).toBeGreaterThan(31_000);
    expect(mismatches).toEqual([]);
  });

  it('returns every solar date from its lunar date', () => {
    fc.assert(
      fc.property(generateDates('1968-01-29', '2100-12-31'), date => {
        const lunarDate = convertToLunar(date);
        expect(lunarDate && convertToSolar(lunarDate)).toBe(date);
      }),
      PROPERTY_OPTIONS
    );
  });

  it.each([
    [2007, '2007-02-17'],
    [2030, '2030-02-02'],
  ])('puts Tết %i on the UTC+7 date, a day before UTC+8', (lunarYear, expected) => {
    expect(convertToSolar({ ...buildDay(1, 1), lunarYear })).toBe(expected);
  });

  it.each(['1968-01-28', '2101-06-01'])('has no lunar date for %s', date => {
    expect(convertToLunar(date)).toBeNull();
  });

  it('has no solar date for day 30 of a short month', () => {
    expect(convertToSolar({ ...buildDay(30, 12), lunarYear: 2026 })).toBeNull();
  });
});

describe('occurrences', () => {
  it('observes day 30 on day 29 of a short month, not on Tết', () => {
    expect(findLunarOccurrence(buildDay(30, 12), 2026)).toBe('2027-02-05');
  });

  it('observes a leap-month day in the leap month of a year that has it', () => {
    expect(findLunarOccurrence(buildDay(1, 6, true), 2025)).toBe('2025-07-25');
  });

  it('observes a leap-month day in the regular month of other years', () => {
    expect(findLunarOccurrence(buildDay(1, 6, true), 2026)).toBe('2026-07-14');
  });

  it('does not repeat a regular day in the leap month', () => {
    expect(findNextLunarOccurrence(buildDay(1, 6), '2025-06-26')).toBe('2026-07-14');
  });

  it('counts the start date as the next occurrence', () => {
    expect(findNextLunarOccurrence(buildDay(15, 7), '2027-08-16')).toBe('2027-08-16');
  });

  it('finds any day within the length of a leap year, in its own lunar month', () => {
    const days = fc.record({
      lunarDay: fc.integer({ min: 1, max: 30 }),
      lunarMonth: fc.integer({ min: 1, max: 12 }),
      leapMonth: fc.boolean(),
    });
    fc.assert(
      fc.property(days, generateDates('1968-01-29', '2099-12-31'), (day, fromDate) => {
        const date = findNextLunarOccurrence(day, fromDate) ?? '';
        const dayCount = toDayNumber(date) - toDayNumber(fromDate);
        expect(dayCount).toBeGreaterThanOrEqual(0);
        expect(dayCount).toBeLessThanOrEqual(385);
        expect(convertToLunar(date)?.lunarMonth).toBe(day.lunarMonth);
        expect([day.lunarDay, Math.min(day.lunarDay, 29)]).toContain(
          convertToLunar(date)?.lunarDay
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('can chi', () => {
  it('names the year, month and day of Tết 2024', () => {
    expect([
      getYearCanChi(2024),
      getMonthCanChi({ ...buildDay(1, 1), lunarYear: 2024 }),
      getDayCanChi('2024-02-10'),
    ]).toEqual(['Giáp Thìn', 'Bính Dần', 'Giáp Thìn']);
  });
});
