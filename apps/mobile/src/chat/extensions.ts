import { calendarChatExtension } from '../calendar';
import { cardsChatExtension } from '../cards';
import { deviceSkillsChatExtension } from '../deviceSkills';
import { flowerShopChatExtension } from '../flowerShop';
import { infoChatExtension } from '../info';
import { leisureChatExtension } from '../leisure';
import { moneyChatExtension } from '../money';
import { nutritionChatExtension } from '../nutrition';
import { photosChatExtension } from '../photos';
import type { ChatExtension } from '../records';
import { remindersChatExtension } from '../reminders';
import { vocabularyChatExtension } from '../vocabulary';
import { voiceChatExtension } from '../voice';
import { promptsChatExtension } from './prompts';

export const extensions: ChatExtension[] = [
  moneyChatExtension,
  nutritionChatExtension,
  infoChatExtension,
  vocabularyChatExtension,
  cardsChatExtension,
  leisureChatExtension,
  flowerShopChatExtension,
  remindersChatExtension,
  calendarChatExtension,
  deviceSkillsChatExtension,
  photosChatExtension,
  voiceChatExtension,
  promptsChatExtension,
];
