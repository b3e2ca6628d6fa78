import { useNavigation } from '@react-navigation/native';
import { Disclaimer, IconButton, Screen, ScreenHeader, useTheme } from '@xomnho/design';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../feedback';
import { DigestSection, MarketCard, useInfoOverview, WeatherCard } from '../info';
import { useIsOnline } from '../session';

export function InfoScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { error, isRefreshing, refetchAll } = useInfoOverview();

  const header = (
    <ScreenHeader
      title={t('info.title')}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      actions={
        !error && (
          <IconButton
            icon={RefreshCw}
            label={t('info.refresh')}
            loading={isRefreshing}
            onPress={() => void refetchAll()}
          />
        )
      }
    />
  );
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.info]}
      tintColor={colors.info}
      progressBackgroundColor={colors.surface}
      onRefresh={() => void refetchAll()}
    />
  );

  return (
    <Screen scroll tone="info" header={header} refreshControl={refreshControl} testID="info-screen">
      {error ? (
        <LoadErrorState
          assistantKey="info"
          title={t('info.loadFailed')}
          query={{ error, isFetching: isRefreshing, refetch: refetchAll }}
          link={{
            label: t('info.backToChat'),
            onPress: () => navigation.navigate('tabs', { screen: 'chat' }),
          }}
        />
      ) : (
        <>
          {!isOnline && <OfflineBanner message={t('info.offline')} />}
          <WeatherCard />
          <MarketCard kind="gold" />
          <MarketCard kind="fx" />
          <Disclaimer message={t('info.market.disclaimer')} />
          <DigestSection />
        </>
      )}
    </Screen>
  );
}
