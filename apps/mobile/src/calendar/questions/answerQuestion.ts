import { addLocalDays, type LocalDate } from '../../format';
import { i18n } from '../../i18n';
import type { Anniversary } from '../anniversaries/queries';
import { getEventName, listYearEvents, type CalendarEvent } from '../events';
import { listHolidayDates, type HolidayKey } from '../holidays';
import {
  convertToLunar,
  findNextLunarOccurrence,
  formatLunarMonth,
  formatOutOfRangeMessage,
  fromDayNumber,
  getSolarYear,
  getYearCanChi,
  getZodiacIndex,
  listLunarMonths,
  toDayNumber,
  type LunarMonth,
} from '../lunar';
import {
  answerDate,
  describeLunarDate,
  describeNextOccurrence,
  describeOccurrence,
  describeSolarDate,
  findOccurrence,
} from './dateAnswers';
import { parseQuestion, type Question, type QuestionContext } from './parseQuestion';

const MAX_LISTED_EVENT_COUNT = 5;

function describeEvents(events: CalendarEvent[], today: LocalDate): string {
  return events
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map(event => describeOccurrence(getEventName(event), event.date, today))
    .join('\n');
}

function listUpcomingHolidays(today: LocalDate): CalendarEvent[] {
  const year = getSolarYear(today);
  return [...listYearEvents(year, []), ...listYearEvents(year + 1, [])].filter(
    event => event.date >= today
  );
}

function answerHoliday(holidayKey: HolidayKey, today: LocalDate, year?: number): string {
  const nextDate =
    listUpcomingHolidays(today).find(event => event.holidayKey === holidayKey)?.date ?? null;
  const date = year === undefined ? nextDate : (listHolidayDates(holidayKey, year)[0] ?? null);
  return (
    describeOccurrence(i18n.t(`calendar.holidays.${holidayKey}`), date, today) +
    describeNextOccurrence(date, nextDate, today)
  );
}

function answerHolidays(today: LocalDate, month?: number, year?: number): string {
  if (month === undefined) return describeEvents(listUpcomingHolidays(today), today);
  const events = listYearEvents(year ?? getSolarYear(today), []).filter(
    event => Number(event.date.slice(5, 7)) === month
  );
  return describeEvents(events, today) || i18n.t('calendar.answer.noHolidays');
}

function answerAnniversaries(matches: Anniversary[], today: LocalDate, year?: number): string {
  return matches
    .map(anniversary => ({ anniversary, date: findOccurrence(anniversary, today, year) }))
    .sort((first, second) => toDayNumber(first.date ?? today) - toDayNumber(second.date ?? today))
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map(
      ({ anniversary, date }) =>
        describeOccurrence(anniversary.name, date, today) +
        describeNextOccurrence(date, findNextLunarOccurrence(anniversary, today), today)
    )
    .join('\n');
}

/** The lunar month of today, after `monthOffset` months, and the months that follow it. */
function listMonthsFrom(today: LocalDate, monthOffset = 0): LunarMonth[] {
  const year = getSolarYear(today);
  const months = [year - 1, year, year + 1].flatMap(listLunarMonths);
  const index = months.findIndex(month => month.firstDayNumber > toDayNumber(today));
  return index > 0 ? months.slice(index - 1 + monthOffset) : [];
}

function answerMonthlyDay(lunarDay: number, today: LocalDate, monthOffset?: number): string {
  const date = listMonthsFrom(today, monthOffset)
    .map(month => fromDayNumber(month.firstDayNumber + lunarDay - 1))
    .find(candidate => monthOffset !== undefined || candidate >= today);
  return describeLunarDate(date ?? null, today);
}

function answerMonthLength(months: LunarMonth[], lunarMonth?: number): string {
  if (months.length === 0) return formatOutOfRangeMessage();
  const month =
    lunarMonth === undefined ? months[0] : months.find(other => other.lunarMonth === lunarMonth);
  if (!month) return i18n.t('calendar.answer.invalidDate');
  return i18n.t(
    month.dayCount === 30 ? 'calendar.answer.longMonth' : 'calendar.answer.shortMonth',
    {
      month: formatLunarMonth(month),
      year: getYearCanChi(month.lunarYear),
    }
  );
}

function answerYear({ year, relativeYear }: Question, today: LocalDate): string {
  // Before Tết, "năm nay" is still the lunar year that began in the previous solar year.
  const yearOffset = relativeYear === undefined ? 0 : relativeYear - getSolarYear(today);
  const lunarYear = year ?? (convertToLunar(today)?.lunarYear ?? NaN) + yearOffset;
  const months = listLunarMonths(lunarYear);
  if (months.length === 0) return formatOutOfRangeMessage();
  const leapMonth = months.find(month => month.leapMonth);
  return i18n.t(leapMonth ? 'calendar.answer.leapYear' : 'calendar.answer.commonYear', {
    year: lunarYear,
    canChi: getYearCanChi(lunarYear),
    animal: i18n.t('calendar.lunar.animals', { returnObjects: true })[getZodiacIndex(lunarYear)],
    month: leapMonth && formatLunarMonth({ ...leapMonth, leapMonth: false }),
  });
}

function answerSubject(question: Question, context: QuestionContext): string {
  const { subject } = question;
  const { today } = context;
  const year = question.year ?? question.relativeYear;
  switch (subject.kind) {
    case 'relativeDay':
      return describeSolarDate(addLocalDays(today, subject.dayOffset), context);
    case 'date':
      return answerDate(subject.date, question, context);
    case 'holiday':
      return answerHoliday(subject.holidayKey, today, year);
    case 'holidays':
      return answerHolidays(today, subject.month, year);
    case 'monthlyDay':
      return answerMonthlyDay(subject.lunarDay, today, subject.monthOffset);
    case 'monthLength':
      return answerMonthLength(
        question.year ? listLunarMonths(question.year) : listMonthsFrom(today, subject.monthOffset),
        subject.month
      );
    case 'anniversaries':
      return (
        answerAnniversaries(subject.matches, today, year) ||
        i18n.t(`calendar.answer.${subject.isNamed ? 'unknownAnniversary' : 'noAnniversaries'}`)
      );
    case 'year':
      return answerYear(question, today);
  }
}

/** The reply in the app's language, with `**` around bold text. Null if the parse is uncertain. */
export function answerCalendarQuestion(text: string, context: QuestionContext): string | null {
  const question = parseQuestion(text, context);
  if (!question?.isCertain) return null;
  // An empty cache may only mean that the anniversaries have not been fetched yet.
  const { subject } = question;
  if (subject.kind === 'anniversaries' && subject.matches.length === 0) return null;
  return answerSubject(question, context);
}

/** For a sentence that the server has routed to the calendar, so unknown words are tolerated. */
export function answerRoutedQuestion(text: string, context: QuestionContext): string {
  const question = parseQuestion(text, context);
  if (!question) {
    return `${describeSolarDate(context.today, context)}\n${i18n.t('calendar.answer.help')}`;
  }
  const answer = answerSubject(question, context);
  return question.asksForAuspice ? `${answer}\n${i18n.t('calendar.answer.noAuspice')}` : answer;
}
