import { Screen } from '@xomnho/design';

export function LeisureScreen() {
  return <Screen />;
}
