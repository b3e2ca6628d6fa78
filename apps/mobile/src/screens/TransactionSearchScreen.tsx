import { Screen } from '@xomnho/design';

export function TransactionSearchScreen() {
  return <Screen />;
}
