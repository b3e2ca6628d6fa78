import { Screen } from '@xomnho/design';

export function ChatScreen() {
  return <Screen />;
}
