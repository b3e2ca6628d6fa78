import type { AssistantKey } from '@xomnho/design';

import type { Suggestion } from '../records';

const ASSISTANT_SUGGESTION_COUNT = 3;
const SHARED_SUGGESTION_COUNT = 2;

/** Takes suggestions from the active assistants in rotation, and then the shared ones. */
export function selectSuggestions(
  suggestions: Suggestion[],
  activeKeys: AssistantKey[]
): Suggestion[] {
  const groups = activeKeys.map(key =>
    suggestions.filter(({ assistantKey }) => assistantKey === key)
  );
  const interleaved = Array.from({ length: ASSISTANT_SUGGESTION_COUNT }).flatMap((_, index) =>
    groups.flatMap(group => group[index] ?? [])
  );
  return [
    ...interleaved.slice(0, ASSISTANT_SUGGESTION_COUNT),
    ...suggestions.filter(({ assistantKey }) => !assistantKey).slice(0, SHARED_SUGGESTION_COUNT),
  ];
}
