import { Screen } from '@xomnho/design';

export function SettingsScreen() {
  return <Screen />;
}
