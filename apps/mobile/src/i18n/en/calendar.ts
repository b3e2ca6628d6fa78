import type { calendar as vi } from '../vi/calendar';

const months = '1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th'.split(' ');

export const calendar: typeof vi = {
  outOfRange:
    'The lunar calendar runs from Tết {{firstYear}} to the end of {{lastYear}}. Please pick a date in that range.',
  lunar: {
    months: months.map(month => `${month} month`),
    leapMonth: 'leap {{month}}',
    day: 'Day {{day}} of the {{month}}',
    earlyDay: 'Day {{day}} of the {{month}}',
    canChi: '{{day}} day, {{month}} month',
  },
  countdown: {
    today: 'today',
    future_one: 'in {{count}} day',
    future_other: 'in {{count}} days',
    past_one: '{{count}} day ago',
    past_other: '{{count}} days ago',
  },
  picker: { day: 'Lunar day', month: 'Lunar month', months, leapMonth: 'Leap month' },
};
