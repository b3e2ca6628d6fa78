import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { addLocalDays, parseLocalDate, type LocalDate, type LocalMonth } from '../format';
import { convertToLunar, formatLunarMonth, getYearCanChi } from './lunar';

function listMonthDates(month: LocalMonth): LocalDate[] {
  const length = getDaysInMonth(parseLocalDate(month));
  return Array.from({ length }, (_, index) => addLocalDays(`${month}-01`, index));
}

/** Weeks from Monday to Sunday, with null for the days of the adjacent months. */
export function listWeeks(month: LocalMonth): (LocalDate | null)[][] {
  const dates = listMonthDates(month);
  const leadingDayCount = (parseLocalDate(month).getDay() + 6) % 7;
  return Array.from({ length: Math.ceil((leadingDayCount + dates.length) / 7) }, (_, weekIndex) =>
    Array.from(
      { length: 7 },
      (_, dayIndex) => dates[weekIndex * 7 + dayIndex - leadingDayCount] ?? null
    )
  );
}

/** "Chạp Bính Ngọ – Giêng Đinh Mùi", or "Giêng – Hai Đinh Mùi" within one lunar year. */
export function formatLunarMonthSpan(month: LocalMonth): string {
  const lunarDates = listMonthDates(month).flatMap(date => convertToLunar(date) ?? []);
  const [first, last] = [lunarDates[0], lunarDates[lunarDates.length - 1]];
  if (!first || !last) return '';
  const end = `${formatLunarMonth(last)} ${getYearCanChi(last.lunarYear)}`;
  const start = formatLunarMonth(first);
  if (start === formatLunarMonth(last)) return end;
  return first.lunarYear === last.lunarYear
    ? `${start} – ${end}`
    : `${start} ${getYearCanChi(first.lunarYear)} – ${end}`;
}
