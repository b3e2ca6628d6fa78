import { Banner, Button, size, spacing, useTheme } from '@xomnho/design';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { getLocalMonth, useToday, type LocalMonth } from '../../format';
import { useIsOnline, useOutboxItems, useSession } from '../../session';
import { EmptyMonth } from './EmptyMonth';
import { ExpenseChartCard } from './ExpenseChartCard';
import { buildListItems } from './listItems';
import {
  invalidateTransactions,
  useTransactionPages,
  useTransactionSummary,
  type Transaction,
} from './queries';
import { SummaryCard } from './SummaryCard';
import { TransactionListItem } from './TransactionListItem';
import { TransactionsSkeleton } from './TransactionsSkeleton';
import { UnsentTransactions } from './UnsentTransactions';
import { createTransactionOperation } from './writes';

interface TransactionsViewProps {
  month: LocalMonth;
  onAdd: () => void;
  onEdit: (transaction: Transaction) => void;
}

export function TransactionsView({ month, onAdd, onEdit }: TransactionsViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const isCurrentMonth = getLocalMonth(useToday()) === month;
  const pagesQuery = useTransactionPages(month);
  const summaryQuery = useTransactionSummary(month);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const summary = summaryQuery.data;
  const pages = pagesQuery.data?.pages;
  const items = useMemo(
    () =>
      pages && summary
        ? buildListItems(
            pages.flatMap(page => page.results),
            summary.dayTotals
          )
        : [],
    [pages, summary]
  );
  // After a lost response, a transaction is both on the server and in the outbox.
  const unsentItems = useOutboxItems(createTransactionOperation).filter(
    ({ payload }) => !items.some(item => item.key === payload.id)
  );
  const isLoaded = pages !== undefined && summary !== undefined;
  const error = pagesQuery.error ?? summaryQuery.error;

  const refreshTransactions = async () => {
    setIsRefreshing(true);
    await invalidateTransactions(queryClient);
    setIsRefreshing(false);
  };
  const fetchNextPage = () => {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  };

  const renderEmptyContent = () => {
    if (isLoaded) {
      return unsentItems.length > 0 ? null : (
        <EmptyMonth isCurrentMonth={isCurrentMonth} onAdd={onAdd} />
      );
    }
    if (!error) return <TransactionsSkeleton />;
    return (
      <LoadErrorState
        assistantKey="money"
        title={t('money.loadFailed')}
        query={{ error, isFetching: isRefreshing, refetch: refreshTransactions }}
      />
    );
  };

  return (
    <FlatList
      testID="transaction-list"
      data={items}
      renderItem={({ item }) => <TransactionListItem item={item} onEdit={onEdit} />}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          colors={[colors.focus]}
          tintColor={colors.focus}
          progressBackgroundColor={colors.surface}
          onRefresh={() => void refreshTransactions()}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <OfflineBanner message={t('money.offlineMessage')} />}
          {isOnline && isLoaded && error && (
            <Banner
              tone="warning"
              message={t('money.refreshFailed')}
              action={{ label: t('common.retry'), onPress: () => void refreshTransactions() }}
            />
          )}
          {summary && items.length > 0 && (
            <>
              <SummaryCard summary={summary} isCurrentMonth={isCurrentMonth} />
              {summary.expense > 0 && <ExpenseChartCard summary={summary} />}
            </>
          )}
          {unsentItems.length > 0 && <UnsentTransactions items={unsentItems} />}
        </View>
      }
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={
        isLoaded && pagesQuery.hasNextPage ? (
          <Button
            variant="link"
            label={t('money.loadMore')}
            loading={pagesQuery.isFetching}
            onPress={fetchNextPage}
          />
        ) : null
      }
      onEndReached={() => {
        // After a failure, the footer's button retries, so that scrolling cannot start a request loop.
        if (!pagesQuery.isFetchNextPageError) fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
    paddingBottom: spacing[5],
  },
  header: { gap: spacing[3] },
});
