import { calendarFeature } from './calendar';
import { chatFeature } from './chat';
import { deviceSkillsFeature } from './deviceSkills';
import { flowerShopFeature } from './flowerShop';
import { journalFeature } from './journal';
import { liveFeature } from './live';
import { moneyFeature } from './money';
import { nutritionFeature } from './nutrition';
import { photosFeature } from './photos';
import { recordsFeature } from './records';
import { remindersFeature } from './reminders';
import type { Feature } from './session';
import { subscriptionFeature } from './subscription';
import { vocabularyFeature } from './vocabulary';

export const features: Feature[] = [
  calendarFeature,
  chatFeature,
  deviceSkillsFeature,
  flowerShopFeature,
  journalFeature,
  liveFeature,
  moneyFeature,
  nutritionFeature,
  photosFeature,
  recordsFeature,
  remindersFeature,
  subscriptionFeature,
  vocabularyFeature,
];
