import { parseLocalDate, type LocalDate } from '../../format';
import type { Anniversary } from '../anniversaries/queries';
import type { HolidayKey } from '../holidays';
import { getSolarYear } from '../lunar';
import { QuestionScanner } from './QuestionScanner';
import { consumeMonth, consumeSpokenDate, type SpokenDate } from './spokenDates';
import * as vocabulary from './vocabulary';

export interface QuestionContext {
  today: LocalDate;
  anniversaries: Anniversary[];
}

export type Subject =
  | { kind: 'relativeDay'; dayOffset: number }
  | { kind: 'date'; date: SpokenDate }
  | { kind: 'holiday'; holidayKey: HolidayKey }
  | { kind: 'holidays'; month?: number }
  | { kind: 'monthlyDay'; lunarDay: number; monthOffset?: number }
  | { kind: 'monthLength'; month?: number; monthOffset?: number }
  | { kind: 'anniversaries'; matches: Anniversary[]; isNamed: boolean }
  | { kind: 'year' };

export interface Question {
  subject: Subject;
  /** Stated as a number. */
  year?: number;
  /** Stated as "năm nay" or "năm sau", and counted from today's solar year. */
  relativeYear?: number;
  asksForAuspice: boolean;
  /** The sentence is a question, and every word of it is understood. */
  isCertain: boolean;
}

function listUnknownWords(scanner: QuestionScanner): string[] {
  return scanner.listRemainingWords().filter(word => !vocabulary.NEUTRAL_WORDS.has(word));
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s?!.,]+/);
}

function listNameWords({ name }: Anniversary): string[] {
  return new QuestionScanner(name).listRemainingWords();
}

/** Compares with diacritics, which tell "ba" (father) from "bà" (grandmother). */
function countExactWords({ name }: Anniversary, text: string): number {
  const words = splitWords(text);
  return splitWords(name).filter(
    word => !['ngày', 'giỗ', 'gio'].includes(word) && words.includes(word)
  ).length;
}

/** "giỗ ngoại" matches both "Giỗ ông ngoại" and "Giỗ bà ngoại". */
function consumeAnniversaries(scanner: QuestionScanner, anniversaries: Anniversary[]): Subject {
  const unknownWords = listUnknownWords(scanner);
  const candidates = anniversaries
    .filter(anniversary => unknownWords.every(word => listNameWords(anniversary).includes(word)))
    .map(anniversary => ({
      anniversary,
      score: countExactWords(anniversary, scanner.originalText),
    }));
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  if (candidates.length > 0) scanner.discardWords(unknownWords);
  return {
    kind: 'anniversaries',
    matches: candidates
      .filter(({ score }) => score === bestScore)
      .map(({ anniversary }) => anniversary),
    isNamed: unknownWords.length > 0,
  };
}

/** "thứ sáu tuần sau". Without a week, the weekday's next date. */
function consumeWeekday(scanner: QuestionScanner, today: LocalDate): Subject | null {
  const weekdayIndex = vocabulary.WEEKDAYS.findIndex(pattern => scanner.consumeMatch(pattern));
  if (weekdayIndex < 0) return null;
  const offsetInWeek = weekdayIndex - ((parseLocalDate(today).getDay() + 6) % 7);
  const weekOffset =
    scanner.consumeFirstMatch(vocabulary.RELATIVE_WEEKS) ?? (offsetInWeek < 0 ? 1 : 0);
  return { kind: 'relativeDay', dayOffset: offsetInWeek + 7 * weekOffset };
}

function consumeSubject(
  scanner: QuestionScanner,
  { anniversaries, today }: QuestionContext
): Subject | null {
  const date = consumeSpokenDate(scanner);
  if (date) return { kind: 'date', date };
  const holidayKey = scanner.consumeFirstMatch(vocabulary.HOLIDAY_NAMES);
  if (holidayKey) return { kind: 'holiday', holidayKey };

  const monthOffset = scanner.consumeFirstMatch(vocabulary.RELATIVE_MONTHS);
  const asksForTime = scanner.hasMatch(`${vocabulary.AUSPICIOUS_TERM}|gio la`);
  if (!asksForTime && scanner.consumeMatch(vocabulary.ANNIVERSARY_TERM)) {
    return consumeAnniversaries(scanner, anniversaries);
  }
  if (scanner.hasMatch(vocabulary.MONTH_LENGTH_TERM)) {
    return { kind: 'monthLength', month: consumeMonth(scanner), monthOffset };
  }
  const weekday = consumeWeekday(scanner, today);
  if (weekday) return weekday;
  const dayOffset = scanner.consumeFirstMatch(vocabulary.RELATIVE_DAYS);
  const lunarDay = scanner.consumeFirstMatch([
    ['ram|full moon', 15],
    ['m[uo]ng (?:1|mot)|new moon', 1],
  ]);
  if (lunarDay) return { kind: 'monthlyDay', lunarDay, monthOffset };
  if (dayOffset !== undefined) return { kind: 'relativeDay', dayOffset };
  if (scanner.hasMatch(vocabulary.HOLIDAY_TERM)) {
    return { kind: 'holidays', month: consumeMonth(scanner) };
  }
  if (scanner.hasMatch(`${vocabulary.CAN_CHI_TERM}|${vocabulary.LEAP_TERM}`)) {
    return { kind: 'year' };
  }
  const asksForToday = scanner.hasMatch('am lich|lich am|(?:ngay|may) am|mung may|lunar|what day');
  return asksForToday && listUnknownWords(scanner).length === 0
    ? { kind: 'relativeDay', dayOffset: 0 }
    : null;
}

function isQuestion(scanner: QuestionScanner, subject: Subject): boolean {
  if (scanner.hasMatch(vocabulary.TIME_QUESTION)) return true;
  switch (subject.kind) {
    case 'relativeDay':
      return scanner.hasMatch(`${vocabulary.LUNAR_MARKER}|can chi`);
    case 'date':
      return scanner.hasMatch('doi|sang|convert|what|(?:bao nhieu|may) (?:am|duong)');
    case 'monthlyDay':
    case 'holiday':
      return scanner.hasMatch('co phai|chua');
    default:
      return subject.kind !== 'anniversaries';
  }
}

export function parseQuestion(text: string, context: QuestionContext): Question | null {
  const scanner = new QuestionScanner(text);
  scanner.consumeMatch(vocabulary.NEUTRAL_PHRASES);
  const [year] = scanner.consumeMatch('(?:nam )?([12]\\d{3})') ?? [];
  const yearOffset = scanner.consumeFirstMatch(vocabulary.RELATIVE_YEARS);
  const subject = consumeSubject(scanner, context);
  if (!subject) return null;
  return {
    subject,
    year: year ? Number(year) : undefined,
    relativeYear: yearOffset === undefined ? undefined : getSolarYear(context.today) + yearOffset,
    asksForAuspice: scanner.hasMatch(vocabulary.AUSPICIOUS_TERM),
    isCertain:
      listUnknownWords(scanner).length === 0 &&
      !vocabulary.MISLEADING_WORD_PATTERN.test(text.normalize('NFC')) &&
      isQuestion(scanner, subject),
  };
}
