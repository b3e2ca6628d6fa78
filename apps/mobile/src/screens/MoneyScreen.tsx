import { Screen } from '@xomnho/design';

export function MoneyScreen() {
  return <Screen />;
}
