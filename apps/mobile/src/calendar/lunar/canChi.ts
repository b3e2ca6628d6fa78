import type { LocalDate } from '../../format';
import { toDayNumber, type LunarDate } from './conversion';

const STEMS = 'Giáp Ất Bính Đinh Mậu Kỷ Canh Tân Nhâm Quý'.split(' ');
const BRANCHES = 'Tý Sửu Dần Mão Thìn Tỵ Ngọ Mùi Thân Dậu Tuất Hợi'.split(' ');

// Indexes in the cycle of 60, in which Giáp Tý is 0.
const YEAR_ZERO_INDEX = 56;
const YEAR_ZERO_FIRST_MONTH_INDEX = 14;
const DAY_ZERO_INDEX = 17;

function getCycleName(index: number): string {
  const cycleIndex = ((index % 60) + 60) % 60;
  return `${STEMS[cycleIndex % 10]} ${BRANCHES[cycleIndex % 12]}`;
}

export function getYearCanChi(lunarYear: number): string {
  return getCycleName(YEAR_ZERO_INDEX + lunarYear);
}

/** An index into the twelve zodiac animals, of which the rat is 0. */
export function getZodiacIndex(lunarYear: number): number {
  return (YEAR_ZERO_INDEX + lunarYear) % 12;
}

/** A leap month has the name of the month that it repeats. */
export function getMonthCanChi({ lunarYear, lunarMonth }: LunarDate): string {
  return getCycleName(YEAR_ZERO_FIRST_MONTH_INDEX + lunarYear * 12 + lunarMonth - 1);
}

export function getDayCanChi(date: LocalDate): string {
  return getCycleName(DAY_ZERO_INDEX + toDayNumber(date));
}
