import type { ChatExtension } from '../../records';
import { AssistantOffer } from './AssistantOffer';
import { SkillChoice } from './SkillChoice';

export const promptsChatExtension: ChatExtension = {
  attachments: {
    assistantOffer: { Component: AssistantOffer },
    skillChoice: { Component: SkillChoice },
  },
};
