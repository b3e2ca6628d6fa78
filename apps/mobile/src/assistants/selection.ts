import type { AssistantKey } from '@xomnho/design';

export const ASSISTANT_KEYS: AssistantKey[] = [
  'money',
  'english',
  'nutrition',
  'info',
  'cards',
  'leisure',
];

export const MAX_ACTIVE_ASSISTANT_COUNT = 3;

/** The limit that toggling `key` would violate, if any. */
export function findViolatedLimit(
  selectedKeys: AssistantKey[],
  key: AssistantKey
): 'minimum' | 'maximum' | null {
  if (selectedKeys.includes(key)) return selectedKeys.length === 1 ? 'minimum' : null;
  return selectedKeys.length >= MAX_ACTIVE_ASSISTANT_COUNT ? 'maximum' : null;
}

export function toggleAssistant(selectedKeys: AssistantKey[], key: AssistantKey): AssistantKey[] {
  return selectedKeys.includes(key)
    ? selectedKeys.filter(selectedKey => selectedKey !== key)
    : [...selectedKeys, key];
}
