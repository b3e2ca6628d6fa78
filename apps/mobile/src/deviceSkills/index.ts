import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const deviceSkillsChatExtension: ChatExtension = {};
export const deviceSkillsFeature: Feature = {};
