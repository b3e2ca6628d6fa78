import cardsCelebrating from '../../assets/characters/cards-celebrating.svg';
import cardsConcerned from '../../assets/characters/cards-concerned.svg';
import cardsHappy from '../../assets/characters/cards-happy.svg';
import cardsThinking from '../../assets/characters/cards-thinking.svg';
import englishCelebrating from '../../assets/characters/english-celebrating.svg';
import englishConcerned from '../../assets/characters/english-concerned.svg';
import englishHappy from '../../assets/characters/english-happy.svg';
import englishThinking from '../../assets/characters/english-thinking.svg';
import infoCelebrating from '../../assets/characters/info-celebrating.svg';
import infoConcerned from '../../assets/characters/info-concerned.svg';
import infoHappy from '../../assets/characters/info-happy.svg';
import infoThinking from '../../assets/characters/info-thinking.svg';
import leisureCelebrating from '../../assets/characters/leisure-celebrating.svg';
import leisureConcerned from '../../assets/characters/leisure-concerned.svg';
import leisureHappy from '../../assets/characters/leisure-happy.svg';
import leisureThinking from '../../assets/characters/leisure-thinking.svg';
import moneyCelebrating from '../../assets/characters/money-celebrating.svg';
import moneyConcerned from '../../assets/characters/money-concerned.svg';
import moneyHappy from '../../assets/characters/money-happy.svg';
import moneyThinking from '../../assets/characters/money-thinking.svg';
import nutritionCelebrating from '../../assets/characters/nutrition-celebrating.svg';
import nutritionConcerned from '../../assets/characters/nutrition-concerned.svg';
import nutritionHappy from '../../assets/characters/nutrition-happy.svg';
import nutritionThinking from '../../assets/characters/nutrition-thinking.svg';
import type { AssistantKey } from '../theme/tones';

export type Expression = 'happy' | 'thinking' | 'concerned' | 'celebrating';

export const characterSources: Record<AssistantKey, Record<Expression, number>> = {
  money: {
    happy: moneyHappy,
    thinking: moneyThinking,
    concerned: moneyConcerned,
    celebrating: moneyCelebrating,
  },
  english: {
    happy: englishHappy,
    thinking: englishThinking,
    concerned: englishConcerned,
    celebrating: englishCelebrating,
  },
  nutrition: {
    happy: nutritionHappy,
    thinking: nutritionThinking,
    concerned: nutritionConcerned,
    celebrating: nutritionCelebrating,
  },
  info: {
    happy: infoHappy,
    thinking: infoThinking,
    concerned: infoConcerned,
    celebrating: infoCelebrating,
  },
  cards: {
    happy: cardsHappy,
    thinking: cardsThinking,
    concerned: cardsConcerned,
    celebrating: cardsCelebrating,
  },
  leisure: {
    happy: leisureHappy,
    thinking: leisureThinking,
    concerned: leisureConcerned,
    celebrating: leisureCelebrating,
  },
};
