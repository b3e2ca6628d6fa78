import type { QueryKey } from '@tanstack/react-query';
import { Banner, useTheme } from '@xomnho/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { useIsOnline, useSession } from '../../session';

interface ListStatusOptions {
  /** Invalidated by a pull or a retry. */
  queryKey: QueryKey;
  isLoaded: boolean;
  error: unknown;
  offlineMessage: string;
}

interface ListStatus {
  refreshControl: ReactElement<RefreshControlProps>;
  /** Says why loaded data may be stale. */
  banner: ReactNode;
  /** Replaces the skeleton after the first request has failed. */
  errorState: ReactElement | null;
}

export function useListStatus({
  queryKey,
  isLoaded,
  error,
  offlineMessage,
}: ListStatusOptions): ListStatus {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = async () => {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({ queryKey });
    setIsRefreshing(false);
  };
  const renderBanner = () => {
    if (!isLoaded) return null;
    if (!isOnline) return <OfflineBanner message={offlineMessage} />;
    if (!error) return null;
    return (
      <Banner
        tone="warning"
        message={t('money.refreshFailed')}
        action={{ label: t('common.retry'), onPress: () => void refreshList() }}
      />
    );
  };

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.focus]}
        tintColor={colors.focus}
        progressBackgroundColor={colors.surface}
        onRefresh={() => void refreshList()}
      />
    ),
    banner: renderBanner(),
    errorState: error ? (
      <LoadErrorState
        assistantKey="money"
        title={t('money.loadFailed')}
        query={{ error, isFetching: isRefreshing, refetch: refreshList }}
      />
    ) : null,
  };
}
