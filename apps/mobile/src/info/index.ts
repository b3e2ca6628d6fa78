import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const infoChatExtension: ChatExtension = {};
export const infoFeature: Feature = {};

/** The line under this assistant's tile on the Assistants tab. */
export function useInfoSummary(): string | undefined {
  return undefined;
}
