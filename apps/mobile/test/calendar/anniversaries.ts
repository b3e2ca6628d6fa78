import type { Anniversary } from '../../src/calendar';

export function buildAnniversary(name: string, lunarDay: number, lunarMonth: number): Anniversary {
  return { id: name, name, lunarDay, lunarMonth, leapMonth: false, leadDays: 3 };
}
