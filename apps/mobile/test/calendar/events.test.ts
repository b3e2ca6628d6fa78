import { listMonthEvents, listYearEvents } from '../../src/calendar/events';
import { listHolidayDates } from '../../src/calendar/holidays';
import { formatLunarMonthSpan, listWeeks } from '../../src/calendar/monthLayout';
import { buildAnniversary } from './anniversaries';

describe('events', () => {
  it('puts Giỗ Tổ 2019 on 14 April', () => {
    expect(listHolidayDates('hungKings', 2019)).toEqual(['2019-04-14']);
  });

  it('counts the leap month before a later holiday', () => {
    expect(listHolidayDates('midAutumn', 2025)).toEqual(['2025-10-06']);
  });

  it('marks giỗ 30/12 of lunar year 2026 on 5 February 2027 only', () => {
    const events = listMonthEvents('2027-02', [buildAnniversary('Giỗ cụ', 30, 12)]);

    expect(events.filter(event => event.anniversary).map(event => event.date)).toEqual([
      '2027-02-05',
    ]);
  });

  it('marks an anniversary twice in a solar year that holds it twice', () => {
    const events = listYearEvents(2027, [buildAnniversary('Giỗ cụ', 1, 12)]);

    expect(events.filter(event => event.anniversary).map(event => event.date)).toEqual([
      '2027-01-08',
      '2027-12-28',
    ]);
  });
});

describe('month layout', () => {
  it('starts weeks on Monday', () => {
    expect(listWeeks('2027-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('gives six weeks to a long month that starts on Sunday', () => {
    expect(listWeeks('2027-08')).toHaveLength(6);
  });

  it.each([
    ['2027-02', 'Chạp Bính Ngọ – Giêng Đinh Mùi'],
    ['2025-07', 'Sáu – Sáu nhuận Ất Tỵ'],
    ['1950-01', ''],
  ])('names the lunar months of %s', (month, expected) => {
    expect(formatLunarMonthSpan(month)).toBe(expected);
  });
});
