import { isExists } from 'date-fns/isExists';

import { getLocalMonth, toLocalDate, type LocalDate } from '../../format';
import { i18n } from '../../i18n';
import { getEventName, listMonthEvents } from '../events';
import {
  convertToLunar,
  convertToSolar,
  findLunarOccurrence,
  findNextLunarOccurrence,
  formatCanChi,
  formatCountdown,
  formatLunarDate,
  formatLunarDay,
  formatOutOfRangeMessage,
  formatSolarDate,
  getSolarYear,
  listLunarOccurrences,
  type LunarDay,
} from '../lunar';
import type { Question, QuestionContext } from './parseQuestion';
import type { SpokenDate } from './spokenDates';

/** Like the server's replies, sets an asterisk between word joiners so that it cannot start bold. */
function escapeBoldMarkers(text: string): string {
  return text.replace(/\*/g, '\u2060*\u2060');
}

/** "Tết Nguyên Đán: Thứ Bảy, 06/02/2027 (Mùng 1 tháng Giêng), còn 9 ngày." */
export function describeOccurrence(name: string, date: LocalDate | null, today: LocalDate): string {
  const lunarDate = date && convertToLunar(date);
  if (!date || !lunarDate) return formatOutOfRangeMessage();
  return i18n.t('calendar.answer.occurrence', {
    name: escapeBoldMarkers(name),
    date: formatSolarDate(date),
    lunarDay: formatLunarDay(lunarDate),
    countdown: formatCountdown(date, today),
  });
}

export function describeSolarDate(date: LocalDate, context: QuestionContext): string {
  const lunarDate = convertToLunar(date);
  if (!lunarDate) return formatOutOfRangeMessage();
  const names = listMonthEvents(getLocalMonth(date), context.anniversaries)
    .filter(event => event.date === date)
    .map(event => escapeBoldMarkers(getEventName(event)));
  const description = i18n.t(
    date === context.today ? 'calendar.answer.today' : 'calendar.answer.solarDate',
    {
      date: formatSolarDate(date),
      lunarDate: formatLunarDate(lunarDate),
      canChi: formatCanChi(date, lunarDate),
    }
  );
  if (names.length === 0) return description;
  return `${description} ${i18n.t('calendar.answer.events', { names: names.join(', ') })}`;
}

export function describeLunarDate(date: LocalDate | null, today: LocalDate): string {
  const lunarDate = date && convertToLunar(date);
  if (!date || !lunarDate) return formatOutOfRangeMessage();
  return i18n.t('calendar.answer.lunarDate', {
    lunarDate: formatLunarDate(lunarDate),
    date: formatSolarDate(date),
    countdown: formatCountdown(date, today),
  });
}

/** The occurrence in `solarYear`; the next one if no year is given. */
export function findOccurrence(day: LunarDay, today: LocalDate, solarYear?: number) {
  if (solarYear === undefined) return findNextLunarOccurrence(day, today);
  return listLunarOccurrences(day, solarYear).pop() ?? findLunarOccurrence(day, solarYear);
}

/** Empty unless `date` is past, as the answer to "năm nay" can be. */
export function describeNextOccurrence(
  date: LocalDate | null,
  nextDate: LocalDate | null,
  today: LocalDate
) {
  if (!date || !nextDate || date >= today || getSolarYear(date) !== getSolarYear(today)) return '';
  return ` ${i18n.t('calendar.answer.nextOccurrence', {
    date: formatSolarDate(nextDate),
    countdown: formatCountdown(nextDate, today),
  })}`;
}

function answerLunarDate(spoken: SpokenDate, question: Question, today: LocalDate): string {
  const day = { lunarDay: spoken.day, lunarMonth: spoken.month, leapMonth: spoken.isLeap };
  if (spoken.day < 1 || spoken.day > 30 || spoken.month < 1 || spoken.month > 12) {
    return i18n.t('calendar.answer.invalidDate');
  }
  const lunarYear = spoken.year ?? question.year;
  const date =
    lunarYear === undefined
      ? findOccurrence(day, today, question.relativeYear)
      : findLunarOccurrence(day, lunarYear);
  const observedDate = date && convertToLunar(date);
  if (!observedDate) return formatOutOfRangeMessage();
  const description =
    describeLunarDate(date, today) +
    describeNextOccurrence(date, findNextLunarOccurrence(day, today), today);
  if (convertToSolar({ ...day, lunarYear: observedDate.lunarYear })) return description;
  return `${i18n.t('calendar.answer.missingDay', { lunarDay: formatLunarDay(day) })} ${description}`;
}

export function answerDate(
  spoken: SpokenDate,
  question: Question,
  context: QuestionContext
): string {
  if (spoken.isLunar) return answerLunarDate(spoken, question, context.today);
  const year = spoken.year ?? question.year ?? question.relativeYear ?? getSolarYear(context.today);
  return isExists(year, spoken.month - 1, spoken.day)
    ? describeSolarDate(toLocalDate(new Date(year, spoken.month - 1, spoken.day)), context)
    : i18n.t('calendar.answer.invalidDate');
}
