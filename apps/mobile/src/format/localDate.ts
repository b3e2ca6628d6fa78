import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** "YYYY-MM-DD". A calendar date, which never passes through a time zone. */
export type LocalDate = string;
/** "YYYY-MM" */
export type LocalMonth = string;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Midnight of a date, or of a month's first day, on the device's clock. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return getLocalMonth(toLocalDate(addMonths(parseLocalDate(month), monthCount)));
}

/** The IANA name. Undefined on a device that reports only an offset, such as "GMT+07:00". */
export function getDeviceTimeZone(): string | undefined {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return timeZone.includes(':') ? undefined : timeZone;
}
