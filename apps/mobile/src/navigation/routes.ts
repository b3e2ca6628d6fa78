import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CardsScreenParams } from '../screens/CardsScreen';

export type AssistantRoutes = {
  hub: undefined;
  vocabulary: undefined;
  nutrition: undefined;
  info: undefined;
  cards: CardsScreenParams;
  leisure: { catalog?: 'films' | 'books'; query?: string } | undefined;
};

export type TabRoutes = {
  chat: { draft?: string } | undefined;
  money: { month?: string; segment?: 'transactions' | 'budgets' | 'debts' | 'splits' } | undefined;
  assistants: NavigatorScreenParams<AssistantRoutes> | undefined;
  calendar:
    { date?: string; reminderId?: string; segment?: 'lunar' | 'reminders' | 'journal' } | undefined;
  settings: undefined;
};

export type RootRoutes = {
  signIn: undefined;
  signInCode: { email: string; resendTime: number };
  onboarding: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  assistantPicker: undefined;
  flowerShop: undefined;
  paywall: undefined;
  transactionSearch: undefined;
};
