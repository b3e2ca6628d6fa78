import type { ValueDefinition, ValueStore } from '../storage';

export const draftValue: ValueDefinition<string> = { key: 'chatDraft', defaultValue: '' };

/** Puts `text` in the composer, on a new line if the user has already typed something else. */
export function appendToDraft(values: ValueStore, text: string): Promise<void> {
  const draft = values.get(draftValue).trim();
  const isReplaceable = draft === '' || draft === text.trim();
  return values.set(draftValue, isReplaceable ? text : `${draft}\n${text}`);
}
