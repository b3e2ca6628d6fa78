import { getLocalMonth, type LocalDate, type LocalMonth } from '../format';
import { i18n } from '../i18n';
import type { Anniversary } from './anniversaries/queries';
import { HOLIDAY_KEYS, listHolidayDates, type HolidayKey } from './holidays';
import { getSolarYear, listLunarOccurrences, toDayNumber } from './lunar';

export type CalendarEvent =
  | { date: LocalDate; holidayKey: HolidayKey; anniversary?: undefined }
  | { date: LocalDate; anniversary: Anniversary; holidayKey?: undefined };

/** In date order; on one date, holidays come first. */
export function listYearEvents(year: number, anniversaries: Anniversary[]): CalendarEvent[] {
  return [
    ...HOLIDAY_KEYS.flatMap(holidayKey =>
      listHolidayDates(holidayKey, year).map(date => ({ date, holidayKey }))
    ),
    ...anniversaries.flatMap(anniversary =>
      listLunarOccurrences(anniversary, year).map(date => ({ date, anniversary }))
    ),
  ].sort((first, second) => toDayNumber(first.date) - toDayNumber(second.date));
}

export function listMonthEvents(month: LocalMonth, anniversaries: Anniversary[]): CalendarEvent[] {
  return listYearEvents(getSolarYear(month), anniversaries).filter(
    event => getLocalMonth(event.date) === month
  );
}

export function getEventName({ anniversary, holidayKey }: CalendarEvent): string {
  return anniversary ? anniversary.name : i18n.t(`calendar.holidays.${holidayKey}`);
}
