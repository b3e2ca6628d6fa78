import { formatFullDate, formatWeekday, type LocalDate } from '../../format';
import { i18n } from '../../i18n';
import { getDayCanChi, getMonthCanChi, getYearCanChi } from './canChi';
import {
  FIRST_LUNAR_YEAR,
  LAST_LUNAR_YEAR,
  toDayNumber,
  type LunarDate,
  type LunarDay,
} from './conversion';

const LAST_MUNG_DAY = 10;

/** "Giêng", or "Sáu nhuận". */
export function formatLunarMonth({ lunarMonth, leapMonth }: Omit<LunarDay, 'lunarDay'>): string {
  const month = i18n.t('calendar.lunar.months', { returnObjects: true })[lunarMonth - 1] ?? '';
  return leapMonth ? i18n.t('calendar.lunar.leapMonth', { month }) : month;
}

/** "12 tháng Giêng", or "Mùng 1 tháng Giêng". */
export function formatLunarDay(day: LunarDay): string {
  const key = day.lunarDay <= LAST_MUNG_DAY ? 'calendar.lunar.earlyDay' : 'calendar.lunar.day';
  return i18n.t(key, { day: day.lunarDay, month: formatLunarMonth(day) });
}

/** "Mùng 1 tháng Giêng, Đinh Mùi" */
export function formatLunarDate(date: LunarDate): string {
  return `${formatLunarDay(date)}, ${getYearCanChi(date.lunarYear)}`;
}

/** "Ngày Bính Thìn, tháng Nhâm Dần" */
export function formatCanChi(date: LocalDate, lunarDate: LunarDate): string {
  return i18n.t('calendar.lunar.canChi', {
    day: getDayCanChi(date),
    month: getMonthCanChi(lunarDate),
  });
}

/** "Thứ Tư, 17/02/2027" */
export function formatSolarDate(date: LocalDate): string {
  return `${formatWeekday(date)}, ${formatFullDate(date)}`;
}

/** "hôm nay", "còn 9 ngày" or "3 ngày trước". */
export function formatCountdown(date: LocalDate, today: LocalDate): string {
  const dayCount = toDayNumber(date) - toDayNumber(today);
  if (dayCount === 0) return i18n.t('calendar.countdown.today');
  const key = dayCount > 0 ? 'calendar.countdown.future' : 'calendar.countdown.past';
  return i18n.t(key, { count: Math.abs(dayCount) });
}

export function formatOutOfRangeMessage(): string {
  return i18n.t('calendar.outOfRange', { firstYear: FIRST_LUNAR_YEAR, lastYear: LAST_LUNAR_YEAR });
}
