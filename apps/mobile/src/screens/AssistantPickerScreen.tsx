import { Screen } from '@xomnho/design';

export function AssistantPickerScreen() {
  return <Screen />;
}
