import { Screen } from '@xomnho/design';

export function AssistantsScreen() {
  return <Screen />;
}
