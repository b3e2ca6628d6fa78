import { Screen } from '@xomnho/design';

export function PaywallScreen() {
  return <Screen />;
}
