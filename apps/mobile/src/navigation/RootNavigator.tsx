import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useTheme } from '@xomnho/design';
import { useMemo, useSyncExternalStore } from 'react';

import { features } from '../features';
import { AssistantPickerScreen } from '../screens/AssistantPickerScreen';
import { FlowerShopScreen } from '../screens/FlowerShopScreen';
import { LoadingUserScreen } from '../screens/LoadingUserScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TransactionSearchScreen } from '../screens/TransactionSearchScreen';
import { SessionContext, UserSettingsSync, useSessionManager, useUserQuery } from '../session';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const manager = useSessionManager();
  const session = useSyncExternalStore(manager.subscribe, manager.getSession);
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
      dark: colorScheme === 'dark',
    }),
    [colors, colorScheme]
  );

  return (
    <NavigationContainer
      key={session?.userId}
      documentTitle={{ enabled: false }}
      theme={navigationTheme}
    >
      <SessionContext value={session}>
        <QueryClientProvider client={session?.queryClient ?? manager.anonymousQueryClient}>
          {session ? <SignedInNavigator /> : <SignedOutNavigator />}
        </QueryClientProvider>
      </SessionContext>
    </NavigationContainer>
  );
}

function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="signIn" component={SignInScreen} />
      <Stack.Screen name="signInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  const { data: user } = useUserQuery();
  if (!user) return <LoadingUserScreen />;

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {user.assistantKeys.length === 0 ? (
          <Stack.Screen name="onboarding" component={AssistantPickerScreen} />
        ) : (
          <>
            <Stack.Screen name="tabs" component={TabNavigator} />
            <Stack.Screen name="assistantPicker" component={AssistantPickerScreen} />
            <Stack.Screen name="flowerShop" component={FlowerShopScreen} />
            <Stack.Screen
              name="paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="transactionSearch" component={TransactionSearchScreen} />
          </>
        )}
      </Stack.Navigator>
      <UserSettingsSync />
      {features.map(
        ({ SessionEffects }, index) => SessionEffects && <SessionEffects key={index} />
      )}
    </>
  );
}
