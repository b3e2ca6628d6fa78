// Prints src/calendar/lunar/table.json. docs/calendar.md states the rules.
import { SearchMoonPhase, Seasons, SunPosition } from 'astronomy-engine';

const FIRST_YEAR = 1968;
const LAST_YEAR = 2100;
const DAY_MS = 86_400_000;
const UTC_OFFSET_MS = 7 * 3_600_000;
const SOLSTICE_MONTH = 11;

/** Days are counted from 1970-01-01 at UTC+7. */
interface Month {
  number: number;
  isLeap: boolean;
  firstDay: number;
  endDay: number;
}

function toDayNumber(instant: Date): number {
  return Math.floor((instant.getTime() + UTC_OFFSET_MS) / DAY_MS);
}

function getMidnight(dayNumber: number): Date {
  return new Date(dayNumber * DAY_MS - UTC_OFFSET_MS);
}

/** Searches from the midnight that starts `dayNumber`; a negative `limitDays` searches backwards. */
function findNewMoonDay(dayNumber: number, limitDays: number): number {
  const newMoon = SearchMoonPhase(0, getMidnight(dayNumber), limitDays);
  if (!newMoon) throw new Error(`no new moon within ${limitDays} days of day ${dayNumber}`);
  return toDayNumber(newMoon.date);
}

function findSolsticeMonthStart(year: number): number {
  return findNewMoonDay(toDayNumber(Seasons(year).dec_solstice.date) + 1, -31);
}

/** Changes whenever the sun passes a principal term, a multiple of 30° of ecliptic longitude. */
function getSolarSector(dayNumber: number): number {
  return Math.floor(SunPosition(getMidnight(dayNumber)).elon / 30);
}

/** From month 11 of the previous year up to, and without, month 11 of `year`. */
function listMonthsBetweenSolstices(year: number): Month[] {
  const spans = [];
  const lastEndDay = findSolsticeMonthStart(year);
  for (let firstDay = findSolsticeMonthStart(year - 1); firstDay < lastEndDay;) {
    const endDay = findNewMoonDay(firstDay + 1, 31);
    spans.push({ firstDay, endDay });
    firstDay = endDay;
  }
  const leapIndex =
    spans.length === 13
      ? spans.findIndex(span => getSolarSector(span.firstDay) === getSolarSector(span.endDay))
      : Infinity;
  return spans.map((span, index) => {
    const regularIndex = index >= leapIndex ? index - 1 : index;
    const number = ((SOLSTICE_MONTH - 1 + regularIndex) % 12) + 1;
    return { ...span, number, isLeap: index === leapIndex };
  });
}

function listMonthsOfYear(year: number): Month[] {
  return [
    ...listMonthsBetweenSolstices(year).filter(month => month.number < SOLSTICE_MONTH),
    ...listMonthsBetweenSolstices(year + 1).filter(month => month.number >= SOLSTICE_MONTH),
  ];
}

function encodeMonth({ firstDay, endDay, isLeap }: Month): string {
  const letter = endDay - firstDay === 30 ? 'L' : 'S';
  return isLeap ? letter.toLowerCase() : letter;
}

const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) =>
  listMonthsOfYear(FIRST_YEAR + index)
);
const table = {
  firstYear: FIRST_YEAR,
  firstDayNumber: years[0]?.[0]?.firstDay,
  years: years.map(months => months.map(encodeMonth).join('')),
};
console.log(JSON.stringify(table, null, 2));
