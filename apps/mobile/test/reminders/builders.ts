import type { Reminder } from '../../src/reminders/types';

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    text: 'Gọi mẹ',
    dueDate: '2027-01-28',
    dueTime: '20:00',
    repeat: 'none',
    lunarDay: null,
    lunarMonth: null,
    firedOn: null,
    completedOn: null,
    ...overrides,
  };
}
