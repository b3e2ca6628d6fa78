import type { LocalDate } from '../../format';
import type { Anniversary } from '../anniversaries/queries';
import type { HolidayKey } from '../holidays';
import { getSolarYear } from '../lunar';
import { QuestionScanner } from './QuestionScanner';
import { takeMonth, takeSpokenDate, type SpokenDate } from './spokenDates';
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

function listNameWords({ name }: Anniversary): string[] {
  const scanner = new QuestionScanner(name);
  scanner.take(vocabulary.ANNIVERSARY_TERM);
  return scanner.listRemainingWords().filter(word => /^\w+$/.test(word));
}

/** "giỗ ngoại" matches both "Giỗ ông ngoại" and "Giỗ bà ngoại"; "giỗ ba" prefers "Giỗ ba". */
function takeAnniversaries(scanner: QuestionScanner, anniversaries: Anniversary[]): Subject {
  const unknownWords = listUnknownWords(scanner);
  const remainingWords = scanner.listRemainingWords();
  const candidates = anniversaries
    .map(anniversary => ({ anniversary, words: listNameWords(anniversary) }))
    .filter(({ words }) => unknownWords.every(word => words.includes(word)));
  const fullMatches = candidates.filter(
    ({ words }) => words.length > 0 && words.every(word => remainingWords.includes(word))
  );
  const matches = fullMatches.length > 0 ? fullMatches : candidates;
  if (matches.length > 0) unknownWords.forEach(word => scanner.take(word));
  return {
    kind: 'anniversaries',
    matches: matches.map(({ anniversary }) => anniversary),
    isNamed: unknownWords.length > 0,
  };
}

function takeSubject(scanner: QuestionScanner, anniversaries: Anniversary[]): Subject | null {
  const date = takeSpokenDate(scanner);
  if (date) return { kind: 'date', date };
  const holidayKey = scanner.takeFirst(vocabulary.HOLIDAY_NAMES);
  if (holidayKey) return { kind: 'holiday', holidayKey };

  const monthOffset = scanner.takeFirst(vocabulary.RELATIVE_MONTHS);
  const asksForTime = scanner.contains(`${vocabulary.AUSPICIOUS_TERM}|gio la`);
  if (!asksForTime && scanner.take(vocabulary.ANNIVERSARY_TERM)) {
    return takeAnniversaries(scanner, anniversaries);
  }
  if (scanner.contains(vocabulary.MONTH_LENGTH_TERM)) {
    return { kind: 'monthLength', month: takeMonth(scanner), monthOffset };
  }
  const dayOffset = scanner.takeFirst(vocabulary.RELATIVE_DAYS);
  const lunarDay = scanner.takeFirst([
    ['ram|full moon', 15],
    ['m[uo]ng (?:1|mot)|new moon', 1],
  ]);
  if (lunarDay) return { kind: 'monthlyDay', lunarDay, monthOffset };
  if (dayOffset !== undefined) return { kind: 'relativeDay', dayOffset };
  if (scanner.contains(vocabulary.HOLIDAY_TERM)) {
    return { kind: 'holidays', month: takeMonth(scanner) };
  }
  if (scanner.contains(`${vocabulary.CAN_CHI_TERM}|${vocabulary.LEAP_TERM}`)) {
    return { kind: 'year' };
  }
  const asksForToday = scanner.contains('am lich|lich am|(?:ngay|may) am|mung may|lunar|what day');
  return asksForToday && listUnknownWords(scanner).length === 0
    ? { kind: 'relativeDay', dayOffset: 0 }
    : null;
}

function isQuestion(scanner: QuestionScanner, subject: Subject): boolean {
  if (scanner.contains(vocabulary.TIME_QUESTION)) return true;
  switch (subject.kind) {
    case 'relativeDay':
      return scanner.contains(`${vocabulary.LUNAR_MARKER}|${vocabulary.CAN_CHI_TERM}`);
    case 'date':
      return scanner.contains('doi|sang|convert|what|(?:bao nhieu|may) (?:am|duong)');
    default:
      return ['year', 'monthLength', 'holidays'].includes(subject.kind);
  }
}

export function parseQuestion(text: string, context: QuestionContext): Question | null {
  const scanner = new QuestionScanner(text);
  const [year] = scanner.take('(?:nam )?([12]\\d{3})') ?? [];
  const yearOffset = scanner.takeFirst(vocabulary.RELATIVE_YEARS);
  const subject = takeSubject(scanner, context.anniversaries);
  if (!subject) return null;
  return {
    subject,
    year: year ? Number(year) : undefined,
    relativeYear: yearOffset === undefined ? undefined : getSolarYear(context.today) + yearOffset,
    asksForAuspice: scanner.contains(vocabulary.AUSPICIOUS_TERM),
    isCertain: listUnknownWords(scanner).length === 0 && isQuestion(scanner, subject),
  };
}
