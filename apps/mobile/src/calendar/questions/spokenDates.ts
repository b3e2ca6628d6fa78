import type { QuestionScanner } from './QuestionScanner';
import { LEAP_TERM, LUNAR_MARKER, SOLAR_MARKER } from './vocabulary';

export interface SpokenDate {
  day: number;
  month: number;
  year?: number;
  isLunar: boolean;
  isLeap: boolean;
}

const WORD_VALUES: Record<string, number> = {
  ...{ mot: 1, hai: 2, ba: 3, bon: 4, tu: 4, nam: 5, lam: 5, sau: 6, bay: 7, tam: 8, chin: 9 },
  ...{ muoi: 10, ham: 20, ram: 15, gieng: 1, chap: 12 },
};
const ENGLISH_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const UNIT = 'mot|hai|ba|bon|tu|nam|lam|sau|bay|tam|chin';
const DAY = `(\\d{1,2}|ram|(?:hai muoi|ba muoi|muoi|ham)(?: (?:${UNIT}))?|${UNIT})`;
// "tháng sau" is next month; normalizeQuestion has already turned "tháng sáu" into "tháng 6".
const MONTH = `(\\d{1,2}|gieng|chap|muoi(?: mot| hai)?|(?!sau)(?:${UNIT}))`;
const ORDINAL = '(\\d{1,2})(?:st|nd|rd|th)?';
const ENGLISH_MONTH = `((?:${ENGLISH_MONTHS.join('|')})[a-z]*)`;
const MARKER = `(${LUNAR_MARKER}|${SOLAR_MARKER})`;

function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  if (ENGLISH_MONTHS.includes(text.slice(0, 3)))
    return ENGLISH_MONTHS.indexOf(text.slice(0, 3)) + 1;
  return text
    .split(' ')
    .map(word => WORD_VALUES[word] ?? 0)
    .reduce((total, value) => (value === 10 ? total * 10 : total + value));
}

/** Without a marker beside the date, it is in the calendar that the question does not ask for. */
function isLunarDate(scanner: QuestionScanner, adjacentMarker: string | undefined): boolean {
  if (adjacentMarker) return LUNAR_MARKER.split('|').includes(adjacentMarker);
  if (scanner.contains(`ram|gieng|chap|lunar month|${SOLAR_MARKER}`)) return true;
  return !scanner.contains(LUNAR_MARKER) && scanner.contains('m[uo]ng (?!may)\\w+');
}

function takeDayFirstDate(scanner: QuestionScanner, pattern: string): SpokenDate | null {
  const groups = scanner.take(
    `(?:${MARKER} )?${pattern}(?:/(\\d{4}))?(?: (?:${LEAP_TERM}))?(?: ${MARKER})?`
  );
  if (!groups) return null;
  const [leadingMarker, day = '', month = '', year, trailingMarker] = groups;
  const isLeap = scanner.contains(LEAP_TERM);
  return {
    day: parseNumber(day),
    month: parseNumber(month),
    year: year ? Number(year) : undefined,
    isLunar: isLeap || isLunarDate(scanner, trailingMarker ?? leadingMarker),
    isLeap,
  };
}

function takeEnglishDate(scanner: QuestionScanner): SpokenDate | null {
  // "may" is also the folded "mấy".
  if (!scanner.contains('what|when|convert|lunar|is|until')) return null;
  const [day, month] =
    scanner.take(`${ORDINAL} (?:of )?${ENGLISH_MONTH}`) ??
    scanner.take(`${ENGLISH_MONTH} ${ORDINAL}`)?.reverse() ??
    [];
  if (!day || !month) return null;
  return { day: parseNumber(day), month: parseNumber(month), isLunar: false, isLeap: false };
}

/** "mùng 2 Tết" is in month 1, and "29 Tết" in month 12. */
function takeTetDate(scanner: QuestionScanner): SpokenDate | null {
  const [text] = scanner.take(`m[uo]ng ${DAY} tet`) ?? scanner.take('(2\\d) tet') ?? [];
  if (!text) return null;
  const day = parseNumber(text);
  return { day, month: day >= 20 ? 12 : 1, isLunar: true, isLeap: false };
}

export function takeSpokenDate(scanner: QuestionScanner): SpokenDate | null {
  return (
    takeDayFirstDate(scanner, '(\\d{1,2})/(\\d{1,2})') ??
    takeDayFirstDate(scanner, `${DAY} thang ${MONTH}`) ??
    takeDayFirstDate(scanner, `${ORDINAL} (?:day )?of the ${ORDINAL} (?:leap )?(?:lunar )?month`) ??
    takeTetDate(scanner) ??
    takeEnglishDate(scanner)
  );
}

/** The number of a month that is named without a day: "tháng chạp". */
export function takeMonth(scanner: QuestionScanner): number | undefined {
  const [text] = scanner.take(`thang ${MONTH}(?: nay)?`) ?? [];
  return text ? parseNumber(text) : undefined;
}
