import { Screen } from '@xomnho/design';

export function InfoScreen() {
  return <Screen />;
}
