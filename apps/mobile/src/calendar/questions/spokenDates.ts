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
  const monthIndex = ENGLISH_MONTHS.indexOf(text.slice(0, 3));
  if (monthIndex >= 0) return monthIndex + 1;
  return text
    .split(' ')
    .map(word => WORD_VALUES[word] ?? 0)
    .reduce((total, value) => (value === 10 ? total * 10 : total + value));
}

/** Without a marker beside the date, it is in the calendar that the question does not ask for. */
function isLunarDate(scanner: QuestionScanner, adjacentMarker: string | undefined): boolean {
  if (adjacentMarker) return LUNAR_MARKER.split('|').includes(adjacentMarker);
  if (scanner.hasMatch(`ram|gieng|chap|lunar month|${SOLAR_MARKER}`)) return true;
  return !scanner.hasMatch(LUNAR_MARKER) && scanner.hasMatch('m[uo]ng (?!may)\\w+');
}

function consumeDayFirstDate(scanner: QuestionScanner, pattern: string): SpokenDate | null {
  const groups = scanner.consumeMatch(
    `(?:${MARKER} )?${pattern}(?:/(\\d{4}))?(?: (?:${LEAP_TERM}))?(?: ${MARKER})?`
  );
  if (!groups) return null;
  const [leadingMarker, day = '', month = '', year, trailingMarker] = groups;
  const isLeap = scanner.hasMatch(LEAP_TERM);
  return {
    day: parseNumber(day),
    month: parseNumber(month),
    year: year ? Number(year) : undefined,
    isLunar: isLeap || isLunarDate(scanner, trailingMarker ?? leadingMarker),
    isLeap,
  };
}

function consumeEnglishDate(scanner: QuestionScanner): SpokenDate | null {
  // "may" is also the folded "mấy".
  if (!scanner.hasMatch('what|when|convert|lunar|is|until')) return null;
  const [day, month] =
    scanner.consumeMatch(`${ORDINAL} (?:of )?${ENGLISH_MONTH}`) ??
    scanner.consumeMatch(`${ENGLISH_MONTH} ${ORDINAL}`)?.reverse() ??
    [];
  if (!day || !month) return null;
  return { day: parseNumber(day), month: parseNumber(month), isLunar: false, isLeap: false };
}

/** "mùng 2 Tết" is in month 1, and "29 Tết" in month 12. */
function consumeTetDate(scanner: QuestionScanner): SpokenDate | null {
  const [text] =
    scanner.consumeMatch(`m[uo]ng ${DAY} tet`) ?? scanner.consumeMatch('(2\\d) tet') ?? [];
  if (!text) return null;
  const day = parseNumber(text);
  return { day, month: day >= 20 ? 12 : 1, isLunar: true, isLeap: false };
}

export function consumeSpokenDate(scanner: QuestionScanner): SpokenDate | null {
  return (
    consumeDayFirstDate(scanner, '(\\d{1,2})/(\\d{1,2})') ??
    consumeDayFirstDate(scanner, `${DAY} thang ${MONTH}`) ??
    consumeDayFirstDate(
      scanner,
      `${ORDINAL} (?:day )?of the ${ORDINAL} (?:leap )?(?:lunar )?month`
    ) ??
    consumeTetDate(scanner) ??
    consumeEnglishDate(scanner)
  );
}

/** The number of a month that is named without a day: "tháng chạp". */
export function consumeMonth(scanner: QuestionScanner): number | undefined {
  const [text] = scanner.consumeMatch(`thang ${MONTH}(?: nay)?`) ?? [];
  return text ? parseNumber(text) : undefined;
}
