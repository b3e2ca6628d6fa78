import type { QueryKey } from '@tanstack/react-query';
import { Banner, Button, Card, radius, size, Skeleton, spacing, useTheme } from '@xomnho/design';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItem } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { useIsOnline, useSession } from '../../session';

const SKELETON_ROW_WIDTHS = ['70%', '55%', '80%'] as const;

/** The add button is in the screen's header, so the screen owns this state. */
export interface SegmentProps {
  isAdding: boolean;
  onAddingChange: (isAdding: boolean) => void;
}

interface SegmentListProps<Item> {
  /** Undefined until the first response. */
  items: Item[] | undefined;
  query: {
    error: unknown;
    isFetching: boolean;
    hasNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  /** Invalidated by a pull or a retry. */
  queryKey: QueryKey;
  renderItem: ListRenderItem<Item>;
  /** The header and the footer are shown only with items. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

function SegmentSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="35%" />
        <Skeleton width="60%" height={32} radius={radius.sm} />
      </Card>
      {SKELETON_ROW_WIDTHS.map(width => (
        <Card key={width} style={styles.column}>
          <Skeleton width={width} />
          <Skeleton width="100%" height={10} />
        </Card>
      ))}
    </View>
  );
}

/** A list with the loading, empty, error and offline states. */
export function SegmentList<Item extends { id: string }>({
  items,
  query,
  queryKey,
  header,
  footer,
  emptyState,
  ...listProps
}: SegmentListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasItems = Boolean(items?.length);
  const hasError = Boolean(query.error);

  const refreshItems = async () => {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({ queryKey });
    setIsRefreshing(false);
  };
  const unloadedState = hasError ? (
    <LoadErrorState
      assistantKey="money"
      title={t('money.loadFailed')}
      query={{ error: query.error, isFetching: isRefreshing, refetch: refreshItems }}
    />
  ) : (
    <SegmentSkeleton />
  );

  return (
    <FlatList
      {...listProps}
      data={items}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          colors={[colors.focus]}
          tintColor={colors.focus}
          progressBackgroundColor={colors.surface}
          onRefresh={() => void refreshItems()}
        />
      }
      ListHeaderComponent={
        <View style={styles.column}>
          {!isOnline && <OfflineBanner message={t('money.offlineReadOnly')} />}
          {isOnline && items && hasError && (
            <Banner
              tone="warning"
              message={t('money.refreshFailed')}
              action={{ label: t('common.retry'), onPress: () => void refreshItems() }}
            />
          )}
          {hasItems && header}
        </View>
      }
      ListEmptyComponent={items ? emptyState : unloadedState}
      ListFooterComponent={
        <View style={[styles.column, styles.footer]}>
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('money.loadMore')}
              loading={query.isFetching}
              onPress={() => query.fetchNextPage?.()}
            />
          )}
          {hasItems && footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenPadding, paddingVertical: spacing[1] },
  column: { gap: spacing[3] },
  footer: { paddingVertical: spacing[3] },
});
