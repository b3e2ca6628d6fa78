import type { LocalDate } from '../format';
import { listLunarOccurrences, type LunarDay } from './lunar';

function defineLunarDay(lunarDay: number, lunarMonth: number): LunarDay {
  return { lunarDay, lunarMonth, leapMonth: false };
}

/** A lunar day, or a solar "MM-DD". */
const HOLIDAY_DATES = {
  tet: defineLunarDay(1, 1),
  tetSecondDay: defineLunarDay(2, 1),
  tetThirdDay: defineLunarDay(3, 1),
  godOfWealth: defineLunarDay(10, 1),
  lanternFestival: defineLunarDay(15, 1),
  coldFood: defineLunarDay(3, 3),
  hungKings: defineLunarDay(10, 3),
  vesak: defineLunarDay(15, 4),
  doanNgo: defineLunarDay(5, 5),
  vuLan: defineLunarDay(15, 7),
  midAutumn: defineLunarDay(15, 8),
  kitchenGods: defineLunarDay(23, 12),
  tetEve: defineLunarDay(30, 12),
  newYear: '01-01',
  valentine: '02-14',
  womensDay: '03-08',
  reunification: '04-30',
  labourDay: '05-01',
  childrensDay: '06-01',
  nationalDay: '09-02',
  vietnameseWomensDay: '10-20',
  teachersDay: '11-20',
  christmas: '12-25',
};

export type HolidayKey = keyof typeof HOLIDAY_DATES;

export const HOLIDAY_KEYS = Object.keys(HOLIDAY_DATES) as HolidayKey[];
export const TET_KEYS: HolidayKey[] = ['tetEve', 'tet', 'tetSecondDay', 'tetThirdDay'];
export const PUBLIC_HOLIDAY_KEYS: HolidayKey[] = [
  ...TET_KEYS,
  'newYear',
  'hungKings',
  'reunification',
  'labourDay',
  'nationalDay',
];

export function listHolidayDates(key: HolidayKey, solarYear: number): LocalDate[] {
  const date = HOLIDAY_DATES[key];
  return typeof date === 'string'
    ? [`${solarYear}-${date}`]
    : listLunarOccurrences(date, solarYear);
}

export function isLunarHoliday(key: HolidayKey): boolean {
  return typeof HOLIDAY_DATES[key] !== 'string';
}
