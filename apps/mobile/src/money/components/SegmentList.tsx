import type { QueryKey } from '@tanstack/react-query';
import { Button, size, spacing } from '@xomnho/design';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { ListSkeleton } from './ListSkeleton';
import { useListStatus } from './useListStatus';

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
    isFetchNextPageError?: boolean;
    fetchNextPage?: () => unknown;
  };
  /** Invalidated by a pull or a retry. */
  queryKey: QueryKey;
  renderItem: ListRenderItem<Item>;
  /** Shown in every state, above the header. */
  toolbar?: ReactNode;
  /** The header and the footer are shown only with items. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
  offlineMessage?: string;
  testID?: string;
  ref?: Ref<FlatList<Item>>;
}

/** A list with the loading, empty, error and offline states. */
export function SegmentList<Item extends { id: string }>({
  items,
  query,
  queryKey,
  toolbar,
  header,
  footer,
  emptyState,
  skeleton = <ListSkeleton />,
  offlineMessage,
  ...listProps
}: SegmentListProps<Item>) {
  const { t } = useTranslation();
  const { refreshControl, banner, errorState } = useListStatus({
    queryKey,
    isLoaded: items !== undefined,
    error: query.error,
    offlineMessage: offlineMessage ?? t('money.offlineReadOnly'),
  });
  const hasItems = Boolean(items?.length);
  const fetchNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  };

  return (
    <FlatList
      {...listProps}
      data={items}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={[styles.column, !items && Boolean(toolbar) && styles.toolbarSpacing]}>
          {banner}
          {toolbar}
          {hasItems && header}
        </View>
      }
      ListEmptyComponent={items ? emptyState : (errorState ?? skeleton)}
      ListFooterComponent={
        <View style={[styles.column, styles.footer]}>
          {hasItems && query.hasNextPage && (
            <Button
              variant="link"
              label={t('money.loadMore')}
              loading={query.isFetching}
              onPress={fetchNextPage}
            />
          )}
          {hasItems && footer}
        </View>
      }
      onEndReached={() => {
        // After a failure, the footer's button retries, so that scrolling cannot start a request loop.
        if (!query.isFetchNextPageError) fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenPadding, paddingVertical: spacing[1] },
  column: { gap: spacing[3] },
  toolbarSpacing: { marginBottom: spacing[3] },
  footer: { paddingVertical: spacing[3] },
});
