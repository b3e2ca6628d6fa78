import { Screen } from '@xomnho/design';

export function CalendarScreen() {
  return <Screen />;
}
