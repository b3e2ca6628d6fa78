import { EmptyState, Screen, ThemeProvider } from '@xomnho/design';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useServices } from '../native';

interface CrashScreenProps {
  onRetry: () => void;
}

/** Provides its own theme, because the failure can precede the app's providers. */
export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider colorScheme={colorScheme} Gradient={Gradient}>
      <Screen scroll tone="leisure" edges={['top', 'bottom']}>
        <EmptyState
          assistantKey="leisure"
          expression="concerned"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ icon: RefreshCw, label: t('common.retry'), onPress: onRetry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
