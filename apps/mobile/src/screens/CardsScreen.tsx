import { Screen } from '@xomnho/design';

export function CardsScreen() {
  return <Screen />;
}
