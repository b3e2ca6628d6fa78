import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  chat: { draft?: string } | undefined;
  money: { month?: string } | undefined;
  settings: undefined;
};

export type RootRoutes = {
  signIn: undefined;
  signInCode: { email: string; resendTime: number };
  onboarding: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  assistantPicker: undefined;
};
