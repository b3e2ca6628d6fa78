import { calendarFeature } from './calendar';
import { cardsFeature } from './cards';
import { chatFeature } from './chat';
import { deviceSkillsFeature } from './deviceSkills';
import { flowerShopFeature } from './flowerShop';
import { infoFeature } from './info';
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
  cardsFeature,
  chatFeature,
  deviceSkillsFeature,
  flowerShopFeature,
  infoFeature,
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
