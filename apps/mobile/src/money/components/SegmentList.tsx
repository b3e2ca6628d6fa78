import type { QueryKey } from '@tanstack/react-query';
import { Button, Card, radius, size, Skeleton, spacing } from '@xomnho/design';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { useListStatus } from './useListStatus';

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
  const { refreshControl, banner, errorState } = useListStatus({
    queryKey,
    isLoaded: items !== undefined,
    error: query.error,
    offlineMessage: t('money.offlineReadOnly'),
  });
  const hasItems = Boolean(items?.length);

  return (
    <FlatList
      {...listProps}
      data={items}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.column}>
          {banner}
          {hasItems && header}
        </View>
      }
      ListEmptyComponent={items ? emptyState : (errorState ?? <SegmentSkeleton />)}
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
