import { Screen } from '@xomnho/design';

export function FlowerShopScreen() {
  return <Screen />;
}
