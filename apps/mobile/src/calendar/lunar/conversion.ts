import type { LocalDate } from '../../format';
import table from './table.json';

/** A day of the lunar year. The field names are the API's. */
export interface LunarDay {
  lunarDay: number;
  lunarMonth: number;
  leapMonth: boolean;
}

export interface LunarDate extends LunarDay {
  lunarYear: number;
}

export interface LunarMonth extends Omit<LunarDate, 'lunarDay'> {
  firstDayNumber: number;
  dayCount: number;
}

const DAY_MS = 86_400_000;

export const FIRST_LUNAR_YEAR = table.firstYear;
export const LAST_LUNAR_YEAR = table.firstYear + table.years.length - 1;

/** Days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

// The table has one letter a month: L for 30 days, S for 29, in lower case for a leap month.
function decodeTable(): LunarMonth[][] {
  let nextDayNumber = table.firstDayNumber;
  return table.years.map((letters, yearIndex) => {
    const lunarYear = FIRST_LUNAR_YEAR + yearIndex;
    let lunarMonth = 0;
    return [...letters].map(letter => {
      const leapMonth = letter === letter.toLowerCase();
      const dayCount = letter.toUpperCase() === 'L' ? 30 : 29;
      const firstDayNumber = nextDayNumber;
      nextDayNumber += dayCount;
      if (!leapMonth) lunarMonth += 1;
      return { lunarYear, lunarMonth, leapMonth, firstDayNumber, dayCount };
    });
  });
}

const monthsByYear = decodeTable();

export function listLunarMonths(lunarYear: number): LunarMonth[] {
  return monthsByYear[lunarYear - FIRST_LUNAR_YEAR] ?? [];
}

function findMonth(lunarYear: number, lunarMonth: number, leapMonth: boolean) {
  return listLunarMonths(lunarYear).find(
    month => month.lunarMonth === lunarMonth && month.leapMonth === leapMonth
  );
}

export function getSolarYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Null for a date outside the table. */
export function convertToLunar(date: LocalDate): LunarDate | null {
  const dayNumber = toDayNumber(date);
  const year = getSolarYear(date);
  const month = [...listLunarMonths(year - 1), ...listLunarMonths(year)].find(
    ({ firstDayNumber, dayCount }) =>
      firstDayNumber <= dayNumber && dayNumber < firstDayNumber + dayCount
  );
  if (!month) return null;
  const { lunarYear, lunarMonth, leapMonth } = month;
  return { lunarYear, lunarMonth, leapMonth, lunarDay: dayNumber - month.firstDayNumber + 1 };
}

/** Null for a date outside the table, or one that does not exist in that year. */
export function convertToSolar(date: LunarDate): LocalDate | null {
  const month = findMonth(date.lunarYear, date.lunarMonth, date.leapMonth);
  if (!month || date.lunarDay < 1 || date.lunarDay > month.dayCount) return null;
  return fromDayNumber(month.firstDayNumber + date.lunarDay - 1);
}

/**
 * The date on which `day` is observed in `lunarYear`: day 30 on day 29 of a short month, and a leap
 * month's day in the regular month of a year without that leap month. Null outside the table.
 */
export function findLunarOccurrence(day: LunarDay, lunarYear: number): LocalDate | null {
  const month =
    findMonth(lunarYear, day.lunarMonth, day.leapMonth) ??
    findMonth(lunarYear, day.lunarMonth, false);
  if (!month) return null;
  return fromDayNumber(month.firstDayNumber + Math.min(day.lunarDay, month.dayCount) - 1);
}

/** The first occurrence on or after `fromDate`. Null outside the table. */
export function findNextLunarOccurrence(day: LunarDay, fromDate: LocalDate): LocalDate | null {
  const lunarYear = convertToLunar(fromDate)?.lunarYear;
  if (lunarYear === undefined) return null;
  const occurrence = findLunarOccurrence(day, lunarYear);
  return occurrence && occurrence >= fromDate
    ? occurrence
    : findLunarOccurrence(day, lunarYear + 1);
}

/** A day of month 11 or 12 can fall twice in one solar year, or not at all. */
export function listLunarOccurrences(day: LunarDay, solarYear: number): LocalDate[] {
  return [solarYear - 1, solarYear]
    .flatMap(lunarYear => findLunarOccurrence(day, lunarYear) ?? [])
    .filter(date => getSolarYear(date) === solarYear);
}
