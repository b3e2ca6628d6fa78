import { Screen } from '@xomnho/design';

export function SignInScreen() {
  return <Screen />;
}
