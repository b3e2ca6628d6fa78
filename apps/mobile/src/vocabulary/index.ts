import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const vocabularyChatExtension: ChatExtension = {};
export const vocabularyFeature: Feature = {};

/** The line under this assistant's tile on the Assistants tab. */
export function useVocabularySummary(): string | undefined {
  return undefined;
}
