import { moneyChatExtension } from '../money';
import type { ChatExtension } from '../records';
import { promptsChatExtension } from './prompts';

// prettier-ignore
export const extensions: ChatExtension[] = [
  moneyChatExtension,
  promptsChatExtension,
];
