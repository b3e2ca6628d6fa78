import { Screen } from '@xomnho/design';

export function VocabularyScreen() {
  return <Screen />;
}
