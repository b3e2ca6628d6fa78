import type { date as vi } from '../vi/date';

export const date: typeof vi = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  pattern: {
    dayMonth: 'd MMM',
    fullDate: 'd MMM yyyy',
    month: 'MMMM yyyy',
    shortMonth: 'MMM yyyy',
  },
};
