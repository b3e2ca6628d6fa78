import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const nutritionChatExtension: ChatExtension = {};
export const nutritionFeature: Feature = {};

/** The line under this assistant's tile on the Assistants tab. */
export function useNutritionSummary(): string | undefined {
  return undefined;
}
