import { Screen } from '@xomnho/design';

export function SignInCodeScreen() {
  return <Screen />;
}
