import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const cardsChatExtension: ChatExtension = {};
export const cardsFeature: Feature = {};

/** The line under this assistant's tile on the Assistants tab. */
export function useCardsSummary(): string | undefined {
  return undefined;
}
