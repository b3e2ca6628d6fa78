import { Screen } from '@xomnho/design';

export function NutritionScreen() {
  return <Screen />;
}
