import {
  addLocalMonths,
  formatCurrency,
  formatDayWithName,
  formatNumber,
  formatSignedCurrency,
  getToday,
} from '../../src/format';
import { i18n } from '../../src/i18n';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T00:30:00+07:00') });
  await i18n.changeLanguage('vi');
});

test('the largest amount is grouped in thousands', () => {
  expect(formatCurrency(1_000_000_000_000)).toBe('1.000.000.000.000\u00a0₫');
});

test('an expense has a minus sign', () => {
  expect(formatSignedCurrency(-195_000)).toBe('−195.000\u00a0₫');
});

test('English swaps the group and decimal separators', async () => {
  await i18n.changeLanguage('en');

  expect(formatNumber(1250.5)).toBe('1,250.5');
});

test('today is the local date while UTC is still on the previous day', () => {
  expect(getToday()).toBe('2027-02-01');
});

test.each([
  ['2027-01-31', 'Hôm qua, 31/01'],
  ['2027-01-26', 'Thứ Ba, 26/01'],
  ['2026-12-31', 'Thứ Năm, 31/12/2026'],
])('%s is named "%s"', (date, expected) => {
  expect(formatDayWithName(date)).toBe(expected);
});

test('the month before January is in the previous year', () => {
  expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
});
