import { onlineManager } from '@tanstack/react-query';
import { ThemeProvider, ToastProvider } from '@xomnho/design';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { features } from './features';
import { ErrorBoundary } from './feedback';
import { i18n } from './i18n';
import { ServicesContext, useServices, type Services } from './native';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import {
  localePreference,
  SessionManager,
  SessionManagerContext,
  themePreference,
  trackConnectivity,
  useDeviceValue,
} from './session';
import { deleteCachedQueries } from './storage';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  async function relaunchApp(resetBoundary: () => void): Promise<void> {
    // Cached data that fails to render would fail at every launch, before it could be refetched.
    if (onlineManager.isOnline())
      await deleteCachedQueries(services.database).catch(() => undefined);
    resetBoundary();
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary
            renderFallback={reset => <CrashScreen onRetry={() => void relaunchApp(reset)} />}
          >
            <Launcher />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

async function launchApp(services: Services): Promise<SessionManager> {
  trackConnectivity(services.networkMonitor);
  const manager = await SessionManager.open(services, features);
  await i18n.changeLanguage(manager.deviceValues.get(localePreference));
  return manager;
}

function Launcher() {
  const services = useServices();
  const [result, setResult] = useState<SessionManager | Error | null>(null);

  useEffect(() => {
    const launch = launchApp(services);
    launch.then(setResult, (cause: unknown) => setResult(new Error('Launch failed', { cause })));
    return () => {
      launch.then(manager => manager.getSession()?.close()).catch(() => undefined);
    };
  }, [services]);

  if (result instanceof Error) throw result;
  return (
    result && (
      <SessionManagerContext value={result}>
        <ThemedNavigator />
      </SessionManagerContext>
    )
  );
}

function ThemedNavigator() {
  const { Gradient } = useServices();
  const [locale] = useDeviceValue(localePreference);
  const [theme] = useDeviceValue(themePreference);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => void i18n.changeLanguage(locale), [locale]);

  return (
    <ThemeProvider colorScheme={colorScheme} Gradient={Gradient}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <RootNavigator />
      </ToastProvider>
    </ThemeProvider>
  );
}
